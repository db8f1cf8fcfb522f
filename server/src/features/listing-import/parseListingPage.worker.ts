export { parseListingPage as default } from './parser/parseListingPage';
