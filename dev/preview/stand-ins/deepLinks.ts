import { createDeepLinkQueue } from '../../../src/shared/infrastructure';
import type { DeepLinks } from '../../../src/shared/ports';

/** Takes a link from the preview's fragment, as in /#giebel://import?url=https://listings.example/altbau. */
export function createPreviewDeepLinks(): DeepLinks {
  const queue = createDeepLinkQueue();

  function emitFragment() {
    if (location.hash) {
      queue.emitLink(location.hash.slice(1));
      history.replaceState(null, '', location.pathname + location.search);
    }
  }

  window.addEventListener('hashchange', emitFragment);
  emitFragment();
  return queue;
}
