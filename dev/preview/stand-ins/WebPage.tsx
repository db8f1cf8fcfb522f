import { useImperativeHandle } from 'react';
import type { WebPageProps } from '../../../src/shared/ports';
import { findSamplePage } from '../../server/listing-import/samplePages';

/** A browser cannot read a page of another origin, so only the sample listings load. */
export function PreviewWebPage({ ref, url, onLoad, onError }: WebPageProps) {
  const html = findSamplePage(url)?.html;
  useImperativeHandle(ref, () => ({
    captureSnapshot: async () => (html ? { url, html } : null),
  }));
  return (
    <iframe
      title={url}
      sandbox=""
      srcDoc={html ?? ''}
      onLoad={() => (html ? onLoad(url) : onError())}
      style={{ flex: 1, border: 0 }}
    />
  );
}
