import { httpUrlSchema } from '../entities/fields';

/** idPattern captures the listing's id from the path and query. */
const PORTALS = [
  {
    name: 'immoscout24',
    hostPattern: /(^|\.)(immobilienscout24|immoscout24)\.de$/,
    idPattern: /\/expose\/(\d+)/,
  },
  {
    name: 'kleinanzeigen',
    hostPattern: /(^|\.)(ebay-)?kleinanzeigen\.de$/,
    idPattern: /\/s-anzeige\/(?:[^/?]*\/)*(\d+)/,
  },
  {
    name: 'immowelt',
    hostPattern: /(^|\.)immowelt\.(de|at)$/,
    idPattern: /\/expose\/([\w-]+)/,
  },
  {
    name: 'ohneMakler',
    hostPattern: /(^|\.)ohne-makler\.(net|at)$/,
    idPattern: /\/immobilie\/(\d+)/,
  },
  {
    name: 'sparkasse',
    hostPattern: /(^|\.)sparkasse\.de$/,
    idPattern: /\/expose\/([\w-]+)/,
  },
  {
    name: 'immobilienDe',
    hostPattern: /(^|\.)immobilien\.de$/,
    idPattern: /\/(?:expose|wohnen|gewerbe|ausland)\/(\d+)/,
  },
  {
    name: 'willhaben',
    hostPattern: /(^|\.)willhaben\.at$/,
    idPattern: /(?:\/d\/[^?]*-|[?&]adId=)(\d{6,})/,
  },
] as const;
export type PortalName = (typeof PORTALS)[number]['name'];

const URL_IN_TEXT_PATTERN =
  /(?:https?:\/\/|\bwww\.)[^\s<>"„“”«»\u200b-\u200f]+/gi;
const SCHEMELESS_URL_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)*\.[a-z]{2,}\/\S+$/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’*\]]{1,5}$/;
// Captures: host, path, query, fragment.
const URL_PARTS_PATTERN =
  /^https?:\/\/(?:[^/?#]*@)?([^/?#]*)([^?#]*)(?:\?([^#]*))?(?:#(.*))?/i;
const TRACKING_PARAMETER_PATTERN =
  /^((utm|mc|mtm|pk|wt|hsa)_\w+|\w*clid|[gw]braid|gad_\w+|_g[al]|_hs\w+|igshid|srsltid|ref|referr?er|source|campaign|cmp|share\w*)(=|$)/i;
/** Agency sites that embed their listings address them in the fragment, as in #/expose/12. */
const ROUTE_FRAGMENT_PATTERN = /\d/;

function splitUrl(url: string) {
  const [, host = '', path = '', query = '', fragment = ''] =
    URL_PARTS_PATTERN.exec(url) ?? [];
  return {
    host: host.toLowerCase().replace(/^(www|m)\./, ''),
    path: path.replace(/\/$/, ''),
    query,
    fragment,
  };
}

export function getUrlHost(url: string): string {
  return splitUrl(url).host;
}

/** listingId is undefined for a page of the portal that is not a listing. */
export function identifyPortal(
  url: string,
): { name: PortalName; listingId: string | undefined } | undefined {
  const { host, path, query } = splitUrl(url);
  const portal = PORTALS.find(({ hostPattern }) => hostPattern.test(host));
  return (
    portal && {
      name: portal.name,
      listingId: portal.idPattern.exec(`${path}?${query}`)?.[1]?.toLowerCase(),
    }
  );
}

/** Returns a key that is equal for two links to the same listing. */
export function getListingKey(url: string): string {
  const portal = identifyPortal(url);
  if (portal?.listingId) {
    return `${portal.name}:${portal.listingId}`;
  }
  const { host, path, query, fragment } = splitUrl(url);
  const parameters = query
    .split('&')
    .filter(entry => entry && !TRACKING_PARAMETER_PATTERN.test(entry))
    .sort();
  const route = ROUTE_FRAGMENT_PATTERN.test(fragment) ? fragment : '';
  return `${host}${path}?${parameters.join('&')}#${route}`;
}

function completeUrl(candidate: string): string {
  const url = (
    candidate.includes('(') ? candidate : candidate.replace(/\).*/, '')
  ).replace(TRAILING_PUNCTUATION_PATTERN, '');
  return /^https?:/i.test(url) ? url : `https://${url}`;
}

/** Returns the first link in text to a listing of a known portal, or else the first link. */
export function extractListingUrl(text: string): string | null {
  const candidates = SCHEMELESS_URL_PATTERN.test(text.trim())
    ? [text.trim()]
    : (text.match(URL_IN_TEXT_PATTERN) ?? []);
  const urls = candidates
    .map(completeUrl)
    .filter(url => httpUrlSchema.safeParse(url).success);
  return urls.find(url => identifyPortal(url)?.listingId) ?? urls[0] ?? null;
}
