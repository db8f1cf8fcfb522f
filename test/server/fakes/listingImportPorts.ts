import type { ListingImportPorts } from '../../../server/src/features/listing-import';

/** The fetcher serves the pages that a test sets, and rejects any other URL. */
export function createFakeListingImportPorts() {
  const htmlByUrl = new Map<string, string>();
  const requestedUrls: string[] = [];
  const pageFetcher = {
    requestedUrls,
    setPage: (url: string, html: string) => void htmlByUrl.set(url, html),
    async fetchPage(url: string) {
      requestedUrls.push(url);
      const content = htmlByUrl.get(url);
      if (content === undefined) {
        throw new Error(`No page is set for ${url}`);
      }
      return { url, content };
    },
  };
  return { pageFetcher } satisfies ListingImportPorts;
}
