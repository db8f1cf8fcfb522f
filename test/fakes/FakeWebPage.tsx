import { useImperativeHandle } from 'react';
import { Pressable } from 'react-native';
import type { WebPageProps } from '../../src/shared/ports';

export const FAKE_PAGE_HTML = '<html>The displayed page</html>';

/** A test ends the page load with one of the two buttons. */
export function FakeWebPage({ ref, url, onLoad, onError }: WebPageProps) {
  useImperativeHandle(ref, () => ({
    captureSnapshot: async () => ({ url, html: FAKE_PAGE_HTML }),
  }));
  return (
    <>
      <Pressable
        role="button"
        aria-label="Finish page load"
        onPress={() => onLoad(url)}
      />
      <Pressable role="button" aria-label="Fail page load" onPress={onError} />
    </>
  );
}
