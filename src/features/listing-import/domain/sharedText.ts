import {
  extractListingUrl,
  identifyPortal,
  parseListingText,
} from '@giebel/core';

const IMPORT_LINK_PATTERN = /^giebel:\/\/import\/?(?:\?(.*))?$/is;
const URL_PARAMETER_PATTERN = /(?:^|&)url=(https?:\/\/.*|[^&]*)/is;
/** A share sheet adds a sentence or two to a link. A longer text is a listing or an e-mail. */
const MAX_SHARED_SENTENCE_LENGTH = 400;

type SharedContent = { url: string } | { text: string };

/** In an e-mail, a link outside the known portals is usually the agency's home page. */
export function extractPortalListingUrl(text: string): string | null {
  const url = extractListingUrl(text);
  return url && identifyPortal(url)?.listingId ? url : null;
}

/** Decides whether shared or copied text is imported by its link or by its content. */
export function classifySharedText(text: string): SharedContent {
  const url = extractListingUrl(text);
  if (!url) {
    return { text };
  }
  const isLinkIncidental =
    !identifyPortal(url) &&
    (text.length - url.length > MAX_SHARED_SENTENCE_LENGTH ||
      !/\/\/[^/]+\/./.test(url)) &&
    parseListingText(text) !== null;
  return isLinkIncidental ? { text } : { url };
}

/** Returns the url parameter of a giebel://import link, and null for any other link. */
export function parseImportLink(link: string): string | null {
  const match = IMPORT_LINK_PATTERN.exec(link);
  if (!match) {
    return null;
  }
  const value = URL_PARAMETER_PATTERN.exec(match[1] ?? '')?.[1] ?? '';
  try {
    // A shortcut that a user builds often leaves the address unencoded.
    return value.includes('://') ? value : decodeURIComponent(value);
  } catch {
    return '';
  }
}
