import {
  findFigures,
  findOfferType,
  parsePrice,
  type ListingDraft,
} from '@giebel/core';
import { findInScripts, type Page } from '../page';
import { isRegionName } from '../regions';
import { getLines, getText } from '../visibleText';

const REMOVAL_PATTERN = /showDeletedVeil["']?\s*:\s*(true)/;
const STATE_PREFIX_PATTERN = /^(?:(?:Reserviert|Gelöscht)\s*•\s*)+/;
const BERLIN_ZIP_PATTERN = /^1(?:[0-3]\d|4[01])/;

/** locality is "ZIP City - District", "ZIP State - Town" or, in a city state, "ZIP Borough - District". */
function parseLocality(locality: string): ListingDraft {
  const [, zip = '', names = ''] = /^(\d{5}) (.+)/.exec(locality) ?? [];
  if (BERLIN_ZIP_PATTERN.test(zip)) {
    return { zip, city: 'Berlin' };
  }
  if (/\bHamburg\b/.test(names)) {
    return { zip, city: 'Hamburg' };
  }
  return { zip, city: names.split(' - ').find(name => !isRegionName(name)) };
}

/** Reads the markup only, since the tracking data rounds the figures into ranges. */
export function parseKleinanzeigen(page: Page): ListingDraft | null {
  const title = getText(page, '#viewad-title');
  const category = getText(page, '#vap-brdcrmb');
  if (
    findInScripts(page, REMOVAL_PATTERN) ||
    (category && !category.includes('Immobilien'))
  ) {
    return {};
  }
  if (!title) {
    return null;
  }
  const details = getLines(page, '#viewad-details');
  const { rooms, areaSqm } = findFigures(details);
  return {
    title: title.replace(STATE_PREFIX_PATTERN, ''),
    street: getText(page, '#street-address').replace(/,$/, ''),
    ...parseLocality(getText(page, '#viewad-locality')),
    price: parsePrice(getText(page, '#viewad-price')),
    rooms,
    areaSqm,
    imageUrl: page.$('#viewad-image').attr('src'),
    offerType: findOfferType([...details, category].join('\n')),
  };
}
