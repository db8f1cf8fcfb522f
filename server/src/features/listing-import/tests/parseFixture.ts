import { parseListingPage } from '../parser/parseListingPage';
import { FIXTURE_PAGES } from './fixturePages';

export function parseHtml(content: string) {
  return parseListingPage({ url: 'https://example.org/objekt/7', content });
}

export function parseEditedFixture(
  site: keyof typeof FIXTURE_PAGES,
  search: string | RegExp,
  replacement: string,
) {
  const { url, content } = FIXTURE_PAGES[site];
  return parseListingPage({
    url,
    content: content.replace(search, replacement),
  });
}
