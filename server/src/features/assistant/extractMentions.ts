import {
  groupBy,
  type ContextProperty,
  type PropertyMention,
} from '@giebel/core';
import type { IdAliases } from './IdAliases';

/** Captures the label and the target of a Markdown link. A label may hold one level of brackets. */
const LINK_PATTERN = /\[((?:[^[\]\n]|\[[^[\]\n]*\])+)\]\(([^()\s]+)\)/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function replaceLinks(markdown: string, aliases: IdAliases) {
  const links: PropertyMention[] = [];
  let removedLength = 0;
  const answer = markdown.replace(
    LINK_PATTERN,
    (link, label: string, target: string, offset: number) => {
      const start = offset - removedLength;
      const propertyId = aliases.resolveId(target);
      links.push({ propertyId, start, end: start + label.length });
      removedLength += link.length - label.length;
      return label;
    },
  );
  return { answer, links };
}

/** Finds the titles that only one property has, the longest first. */
function findTitles(
  answer: string,
  properties: ContextProperty[],
): PropertyMention[] {
  const propertiesByTitle = groupBy(properties, ({ title }) => title);
  return properties
    .filter(({ title }) => title && propertiesByTitle.get(title)?.length === 1)
    .toSorted((left, right) => right.title.length - left.title.length)
    .flatMap(({ id, title }) => {
      const start = answer.indexOf(title);
      const end = start + title.length;
      const adjacentCharacters = answer.charAt(start - 1) + answer.charAt(end);
      return start < 0 || WORD_CHARACTER_PATTERN.test(adjacentCharacters)
        ? []
        : [{ propertyId: id, start, end }];
    });
}

/** Returns the model's text without markup, and the ranges that name one of properties by link or by title. */
export function extractMentions(
  markdown: string,
  properties: ContextProperty[],
  aliases: IdAliases,
): { answer: string; mentions: PropertyMention[] } {
  const { answer, links } = replaceLinks(
    markdown.replaceAll('**', '').trim(),
    aliases,
  );
  const mentions = links.filter(({ propertyId }) =>
    properties.some(({ id }) => id === propertyId),
  );
  for (const title of findTitles(answer, properties)) {
    if (
      mentions.every(
        ({ start, end }) => title.end <= start || title.start >= end,
      )
    ) {
      mentions.push(title);
    }
  }
  return {
    answer,
    mentions: mentions.toSorted((left, right) => left.start - right.start),
  };
}
