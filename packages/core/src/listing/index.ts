export { findAddress, parseAddressLine } from './address';
export { findFigures, findOfferType } from './figures';
export * from './listing';
export * from './listingUrl';
export * from './parseListingText';
export { parseArea, parsePrice, parseRoomCount } from './quantities';
export { selectListingLines, splitTextLines } from './textLines';
