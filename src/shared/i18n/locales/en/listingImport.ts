export const listingImport = {
  title: 'Import',
  paste: 'Paste',
  reading: 'Reading the listing…',
  otherWays: 'Without a link',
  link: {
    heading: 'From link to lead',
    message:
      'Giebel fills in the form from ImmoScout24, Kleinanzeigen, Immowelt and many other sites.',
    label: 'Listing link',
    clear: 'Clear link',
    submit: 'Import listing',
    emptyClipboard:
      'The clipboard holds no link. Copy the listing’s link first.',
    offline:
      'Importing a link needs a connection. Pasting text and entering by hand work now.',
  },
  manual: { open: 'Enter manually', hint: 'A title is enough to start' },
  text: {
    open: 'Paste the text',
    hint: 'From a listing or an agent’s e-mail',
    title: 'Import text',
    label: 'Listing or e-mail',
    placeholder:
      'Copy the whole text, with price, rooms, living area and address, and paste it here.',
    privacy: 'The text is read on this device, offline too, and is not saved.',
    submit: 'Use this text',
    nothingFound:
      'No price, rooms, living area or address found. Copy more of the listing.',
  },
  webPage: {
    open: 'Open the page',
    hint: 'View it here and import it with one tap',
    loading: 'Loading the page…',
    privacy: 'The page is sent to Giebel to be read, and is not stored.',
    submit: 'Use this listing',
    unreadable: 'Try again once the listing itself is on the screen.',
    loadFailed: 'Could not load the page',
    loadFailedMessage: 'Check your connection and the link, then try again.',
  },
  summary: {
    title: '{{readCount}} of {{fieldCount}} fields read from the listing',
    complete: 'Check them before saving.',
    incomplete_one: 'Check the marked field before saving.',
    incomplete_other: 'Check the marked fields before saving.',
  },
  rental: {
    title: 'This listing is for rent',
    message: '{{rent}} is saved as the monthly rent, not as the price.',
    noPrice: 'It states no purchase price.',
  },
  warnings: {
    notFound: 'Not found in the listing',
    notFoundShort: 'Not found',
    rent: 'For rent: no purchase price',
  },
  failure: {
    title: 'Could not read the listing',
    message:
      'Some portals block automatic access. Try another way, or fill in the form.',
  },
  duplicate: {
    inPipeline: 'Already in your pipeline',
    inArchive: 'Already in your archive',
    message: 'You have saved this listing before.',
    rejected: 'You rejected it. Reason: {{reason}}.',
    checkPrice: 'Open the page to check the current price.',
    updatePrice: 'Update price',
    priceUpdated: 'Price updated',
    reopened: 'Back in your pipeline',
    open: 'Open property',
    addAnyway: 'Add as a new property anyway',
  },
  price: {
    reduced: 'Price reduced by {{difference}}',
    raised: 'Price raised by {{difference}}',
    change: 'From {{previousPrice}} to {{price}}',
    unchanged: 'The price is still {{price}}',
    stated: 'The listing now asks {{price}}',
  },
  similar: {
    title: 'Possible duplicate',
    message: 'Same ZIP, living area and rooms',
    dismiss: 'Dismiss warning',
  },
};
