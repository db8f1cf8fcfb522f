import { getUrlHost } from '@giebel/core';
import {
  createListingImportPorts,
  type ListingImportPorts,
} from '../../../server/src/features/listing-import';
import { findSamplePage, SAMPLE_HOST } from './samplePages';

/** Serves the sample listings without a network, and fetches any other page as the release does. */
export function createDevListingImportPorts(): ListingImportPorts {
  const { pageFetcher } = createListingImportPorts();
  return {
    pageFetcher: {
      async fetchPage(url) {
        if (getUrlHost(url) !== SAMPLE_HOST) {
          return pageFetcher.fetchPage(url);
        }
        const page = findSamplePage(url);
        if (!page || page.isBlockedForServer) {
          throw new Error(`${SAMPLE_HOST} refuses ${url}`);
        }
        return { url, content: page.html };
      },
    },
  };
}
