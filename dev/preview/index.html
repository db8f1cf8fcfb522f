<!doctype html>
<html lang="en" data-api-port="%API_PORT%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Giebel preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles.css" />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        overflow: clip;
        background: #cbd5e1;
      }
      #root {
        display: flex;
        width: min(390px, 100vw);
        height: min(844px, 100dvh);
        overflow: clip;
      }
      @media (min-width: 500px) {
        #root {
          border-radius: 28px;
        }
      }
      * {
        scrollbar-width: none;
      }
      /* On a phone, a Text in a row shrinks only if its style says so. */
      :where(#root [dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
