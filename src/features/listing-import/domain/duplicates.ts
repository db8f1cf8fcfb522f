import {
  getListingKey,
  getUrlHost,
  identifyPortal,
  type Property,
} from '@giebel/core';

/** Some portals round the living area to whole square metres. */
const AREA_TOLERANCE_SQM = 1;

export function findPropertyByListingUrl(
  properties: readonly Property[],
  url: string,
): Property | undefined {
  const key = getListingKey(url);
  // Every link with this key contains the marker, which is much cheaper to test than the key.
  const marker = identifyPortal(url)?.listingId ?? getUrlHost(url);
  return properties.find(
    ({ sourceUrl }) =>
      sourceUrl?.toLowerCase().includes(marker) &&
      getListingKey(sourceUrl) === key,
  );
}

/** Two listings on one portal are two units, often of one building, so they do not count. */
export function findSimilarProperty(
  properties: readonly Property[],
  { zip, rooms, areaSqm, sourceUrl }: Partial<Property>,
): Property | undefined {
  if (!zip || !rooms || !areaSqm) {
    return undefined;
  }
  return properties.find(
    property =>
      property.zip === zip &&
      property.rooms === rooms &&
      Math.abs((property.areaSqm ?? 0) - areaSqm) < AREA_TOLERANCE_SQM &&
      !(
        sourceUrl &&
        getUrlHost(sourceUrl) === getUrlHost(property.sourceUrl ?? '')
      ),
  );
}
