export interface PageSource {
  /** The address after redirects. */
  url: string;
  content: string | Uint8Array;
  /** The charset of the Content-Type header, if content is bytes. */
  charset?: string;
}

export interface PageFetcher {
  /** Rejects unless url yields an HTML page. */
  fetchPage(url: string): Promise<PageSource>;
}

export interface ListingImportPorts {
  pageFetcher: PageFetcher;
}
