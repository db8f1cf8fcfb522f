import { selectListingLines, splitTextLines } from '@giebel/core';
import type { contains } from 'cheerio';
import type { Page } from './page';

type DomNode = Parameters<typeof contains>[0];
type DomElement = Extract<DomNode, { attribs: object }>;

const MAX_TEXT_LENGTH = 40_000;
const SKIPPED_TAGS = new Set(
  'script style noscript template svg title nav footer select textarea del s strike'.split(
    ' ',
  ),
);
/** Every other element starts a line, since style sheets also lay out spans as cells. */
const INLINE_TAGS = new Set(
  'b strong i em u sup sub abbr font mark wbr'.split(' '),
);
const HIDDEN_STYLE_PATTERN = /display:\s*none|line-through/;
const SKIPPED_CLASS_PATTERN =
  /(?:^|\s)(?:is-hidden|line-through)(?:\s|$)|old-?price|(?:^|[\s_-])(?:similar|related|recommendations?|suggestions?)(?:[\s_-]|$)/i;
const PAGE_LINK_PATTERN = /^(?!#|javascript:|tel:|mailto:)./;
const CARD_PATTERN = /^(?:article|li) |card|teaser|slide/;
const MAX_CARD_TEXT_LENGTH = 400;
const TEASER_TEXT_PATTERN = /€|m²|\d\s*Zimmer/;

function isSkipped({ name, attribs }: DomElement): boolean {
  return (
    SKIPPED_TAGS.has(name) ||
    // React streams finished content in hidden elements with an id of this form.
    ('hidden' in attribs && !attribs.id?.startsWith('S:')) ||
    HIDDEN_STYLE_PATTERN.test(attribs.style ?? '') ||
    SKIPPED_CLASS_PATTERN.test(`${attribs.class} ${attribs.id}`)
  );
}

function isPageLink({ name, attribs }: DomElement): boolean {
  return name === 'a' && PAGE_LINK_PATTERN.test(attribs.href ?? '');
}

function isSubheading({ name }: DomElement): boolean {
  return /^h[2-5]$/.test(name);
}

function hasLinkedHeading(element: DomElement): boolean {
  return element.children
    .filter(child => 'attribs' in child)
    .some(
      child =>
        (isSubheading(element) && isPageLink(child)) ||
        (isPageLink(element) && isSubheading(child)) ||
        hasLinkedHeading(child),
    );
}

/** A link or a linked card that shows figures leads to another listing or to an advertisement. */
function isTeaser(element: DomElement, text: string): boolean {
  const isCard =
    CARD_PATTERN.test(`${element.name} ${element.attribs.class}`) &&
    text.replace(/\s+/g, '').length <= MAX_CARD_TEXT_LENGTH &&
    hasLinkedHeading(element);
  return (isCard || isPageLink(element)) && TEASER_TEXT_PATTERN.test(text);
}

function renderText(node: DomNode): string {
  if (node.nodeType === 3) {
    return node.data.replace(/\s+/g, ' ');
  }
  if (!('attribs' in node) || isSkipped(node)) {
    return '';
  }
  const text = node.name === 'tr' ? renderCells(node) : renderChildren(node);
  if (isTeaser(node, text)) {
    return '';
  }
  return INLINE_TAGS.has(node.name) ? text : `\n${text}\n`;
}

function renderChildren({ children }: { children: DomNode[] }): string {
  return children.map(renderText).join('');
}

/** The separator lets splitTextLines pair the cells with a header row. */
function renderCells({ children }: DomElement): string {
  return children
    .filter(child => 'attribs' in child)
    .map(cell => renderText(cell).trim())
    .join('|');
}

/** Returns the visible text of element on one line. */
export function getElementText(element?: DomNode): string {
  return element && 'children' in element
    ? renderChildren(element).replace(/\s+/g, ' ').trim()
    : '';
}

export function getText({ $ }: Page, selector: string): string {
  return getElementText($(selector)[0]);
}

export function getLines({ $ }: Page, selector: string): string[] {
  return splitTextLines($(selector).toArray().map(renderText).join(''));
}

/** Returns the visible lines from heading, or from the top without one, up to any suggestions. */
export function getListingLines({ $ }: Page, heading?: DomNode): string[] {
  const parts = heading
    ? [getElementText(heading), '\n']
    : $.root().toArray().map(renderChildren);
  for (let node = heading ?? null; node; node = node.parent) {
    for (let sibling = node.next; sibling; sibling = sibling.next) {
      parts.push(renderText(sibling));
    }
    parts.push('\n');
  }
  const text = parts
    .join('')
    .replace(/\s{2,}/g, space => (space.includes('\n') ? '\n' : ' '));
  return selectListingLines(splitTextLines(text.slice(0, MAX_TEXT_LENGTH)));
}
