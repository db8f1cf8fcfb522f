import { Linking } from 'react-native';
import type { DeepLinks } from '../../ports';
import { createDeepLinkQueue } from '../deepLinkQueue';

export function createNativeDeepLinks(): DeepLinks {
  const queue = createDeepLinkQueue();
  const receivedLinks = new Set<string>();

  function receiveLink(link: string) {
    receivedLinks.add(link);
    queue.emitLink(link);
  }

  Linking.addEventListener('url', ({ url }) => receiveLink(url));
  return {
    subscribe(listener) {
      // Android can launch a new activity, with a new initial URL, in a running JavaScript runtime.
      Linking.getInitialURL().then(link => {
        if (link && !receivedLinks.has(link)) {
          receiveLink(link);
        }
      }, console.error);
      return queue.subscribe(listener);
    },
  };
}
