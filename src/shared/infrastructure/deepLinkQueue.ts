import type { DeepLinks } from '../ports';

interface DeepLinkQueue extends DeepLinks {
  emitLink(link: string): void;
}

/** Holds the latest link until there is a listener. */
export function createDeepLinkQueue(): DeepLinkQueue {
  let activeListener: ((link: string) => void) | null = null;
  let pendingLink: string | null = null;

  function emitLink(link: string) {
    pendingLink = activeListener ? null : link;
    activeListener?.(link);
  }

  return {
    emitLink,
    subscribe(listener) {
      activeListener = listener;
      if (pendingLink !== null) {
        emitLink(pendingLink);
      }
      return () => {
        activeListener = null;
      };
    },
  };
}
