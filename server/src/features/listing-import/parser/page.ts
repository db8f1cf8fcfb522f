import { findCountryCode, getUrlHost } from '@giebel/core';
import { load, loadBuffer, type CheerioAPI } from 'cheerio';
import type { PageSource } from '../ports';

export interface Page {
  $: CheerioAPI;
  url: string;
  /** The country of the top-level domain. */
  country: string | undefined;
}

/** Selects htmlparser2, which is several times faster than cheerio's default parser. */
const PARSER_OPTIONS = { xml: { xmlMode: false } };
const PLACEHOLDER_IMAGE_PATTERN = /logo|placeholder|favicon|fallback|\.svg$/i;

export function loadPage({ url, content, charset }: PageSource): Page {
  const $ =
    typeof content === 'string'
      ? load(content, PARSER_OPTIONS)
      : loadBuffer(Buffer.from(content), {
          ...PARSER_OPTIONS,
          encoding: {
            defaultEncoding: 'utf-8',
            transportLayerEncodingLabel: charset,
          },
        });
  return {
    $,
    url,
    country: findCountryCode(getUrlHost(url).split('.').at(-1)),
  };
}

/** For text from embedded JSON, in which sites leave entities and tags. */
export function decodeHtmlText(html = ''): string {
  return load(html, PARSER_OPTIONS).text();
}

export function getMetaContent({ $ }: Page, name: string): string | undefined {
  return $(`meta[property="${name}"], meta[name="${name}"]`).attr('content');
}

export function resolvePhotoUrl(
  page: Page,
  reference?: string,
): string | undefined {
  if (!reference || !URL.canParse(reference, page.url)) {
    return undefined;
  }
  const { href, pathname, protocol } = new URL(reference, page.url);
  return protocol === 'https:' && !PLACEHOLDER_IMAGE_PATTERN.test(pathname)
    ? href
    : undefined;
}

export function findCoverPhoto(page: Page): string | undefined {
  return resolvePhotoUrl(page, getMetaContent(page, 'og:image'));
}

/** Returns the first capture of pattern in the page's inline scripts. */
export function findInScripts(
  { $ }: Page,
  pattern: RegExp,
): string | undefined {
  return $('script')
    .toArray()
    .map(script => pattern.exec($(script).text())?.[1])
    .find(Boolean);
}
