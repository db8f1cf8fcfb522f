import { load } from 'cheerio/slim';

/** Returns the attributes of each tagName element. A document tree of a whole sheet would take seconds. */
export function listAttributes(xml: string | undefined, tagName: string) {
  const tags = xml?.match(new RegExp(`<(\\w+:)?${tagName}\\b[^<]*`, 'g')) ?? [];
  return load(tags.join(''), { xml: true })
    .root()
    .find('*')
    .toArray()
    .map(element => element.attribs);
}
