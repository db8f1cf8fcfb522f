import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';

const MAX_TAP_DISTANCE = 10;

/** A swipe with the mouse ends in a click, which a finger's swipe does not. */
function suppressClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener(
    'pointerdown',
    event => (startX = event.clientX),
    true,
  );
  window.addEventListener(
    'click',
    event => {
      if (
        event.detail > 0 &&
        Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}

suppressClickAfterDrag();
createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createPreviewServices()} />,
);
