import {
  findAddress,
  findFigures,
  mergeListingDrafts,
  splitTextLines,
  type ListingDraft,
} from '@giebel/core';
import { readJsonLd } from './jsonLd';
import { getMetaContent, type Page } from './page';
import {
  hasPriceLine,
  isOtherKindOfPage,
  LEADING_LINE_COUNT,
} from './pageKind';
import { getElementText, getListingLines, getText } from './visibleText';

const SITE_NAME_SUFFIX_PATTERN =
  / (?:\|.*|[–-] [^–-]{0,40}(?:immobilien|makler|gmbh)[^–-]{0,40})$/i;

/** Some pages also use h1 for the site's name or for sections. The document title tells them apart. */
function findHeading({ $ }: Page, documentTitle: string) {
  const headings = $('h1')
    .not('noscript *, nav *, footer *, template *')
    .toArray()
    .map(element => ({ element, text: getElementText(element) }))
    .filter(({ text }) => text !== '');
  return (
    headings.find(({ text }) => documentTitle.startsWith(text)) ??
    headings.find(({ text }) => text.includes(' '))
  );
}

/** Below an h1 that names the site or a section, the title is the line that starts documentTitle. */
function findTitleLine(lines: string[], documentTitle: string) {
  const [heading = ''] = lines;
  return lines
    .slice(0, LEADING_LINE_COUNT)
    .find(
      line => line.length > heading.length && documentTitle.startsWith(line),
    );
}

/** Sites fill JSON-LD with the plot's area or the bedrooms, so a size that the text contradicts is unknown. */
function omitConflictingSizes(
  draft: ListingDraft,
  visible: ListingDraft,
): ListingDraft {
  const getSize = (name: 'areaSqm' | 'rooms') =>
    visible[name] && Math.abs(visible[name] - (draft[name] ?? 0)) >= 1
      ? null
      : draft[name];
  return { ...draft, areaSqm: getSize('areaSqm'), rooms: getSize('rooms') };
}

function readLines({ country }: Page, lines: string[]): ListingDraft {
  return { ...findFigures(lines), ...findAddress(lines, country) };
}

/** Reads OpenGraph's title and description, and the document title if page has no h1. */
function readMetadata(page: Page): ListingDraft {
  const openGraphTitle = getMetaContent(page, 'og:title');
  const summary = [openGraphTitle, getMetaContent(page, 'og:description')];
  const title =
    openGraphTitle ?? (page.$('h1').length === 0 ? getText(page, 'title') : '');
  return {
    ...readLines(page, splitTextLines(summary.join('\n'))),
    title: title.replace(SITE_NAME_SUFFIX_PATTERN, ''),
  };
}

/** Reads JSON-LD, labelled text and OpenGraph. Returns an empty draft if page is not one listing. */
export function parseGenericPage(page: Page): ListingDraft {
  const documentTitle = getText(page, 'title');
  const heading = findHeading(
    page,
    getMetaContent(page, 'og:title') ?? documentTitle,
  );
  const lines = getListingLines(page, heading?.element);
  const title =
    heading && (findTitleLine(lines, documentTitle) ?? heading.text);
  const jsonLd = readJsonLd(page, [title, documentTitle].join('\n'));
  if (isOtherKindOfPage(page, title ?? documentTitle, lines, jsonLd)) {
    return {};
  }

  const visible = readLines(page, lines);
  const draft = mergeListingDrafts(
    // For a rental, JSON-LD often has the total rent, whereas the text labels the cold rent.
    { title, price: visible.offerType === 'rent' ? visible.price : null },
    jsonLd.draft,
    visible,
    readMetadata(page),
  );
  const hasFigure = draft.price || draft.areaSqm || draft.rooms;
  // An imprint has a title and an address too.
  return hasFigure || jsonLd.draft.title || hasPriceLine(lines)
    ? omitConflictingSizes(draft, visible)
    : {};
}
