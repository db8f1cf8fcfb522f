import { LETTER_SOURCE } from './quantities';

// Each label is the source of a case-insensitive regular expression. The "other" labels claim
// values of the same unit, so that those are not mistaken for the property's.
const PREFIX = `${LETTER_SOURCE}{0,20}`;
const AREA = 'fl(?:ä|ae|a)che';

export const PRICE_LABELS = {
  sale: 'kaufpreis(?:vorstellung)?|(?:verkaufs|angebots|gesamtkauf)preis|preisvorstellung|kp|(?:purchase|asking) price',
  appraisal: 'verkehrswert',
  neutral: 'preis|price|kostet',
  rent: '(?:netto-?)?kaltmiete|(?:netto|grund|monats)?miete|mietpreis|kalt|(?:base |cold )?rent',
  other: `(?:kauf)?(?:preis|price) ?(?:/|pro|per|je) ?(?:m²|m2|qm)|${PREFIX}(?:kosten|geld|miete|preis|provision|courtage|kaution|rücklage|steuer|einnahmen|stellplatz|garage|kapital|rate|gebot|zins|wert|ertrag|umlage|darlehen|zuschuss|leistung)|jnkm|warm|deposit|(?:vom|alter|(?:bisherig|ursprünglich|vorherig)e[nr]?)(?= (?:kauf)?preis)`,
};

export const AREA_LABELS = {
  total: `gesamtwohn${AREA}`,
  living: `(?:netto)?wohn(?:nutz)?${AREA}|wohnfl\\.?|wn?fl?\\.?|living (?:area|space)`,
  neutral: `${AREA}|gr(?:ö|oe)(?:ß|ss)e|wohnungsgröße|size|area|superficie`,
  other: `${PREFIX}(?:${AREA}n?|grundst(?:ü|ue|u)ck(?:sgröße|santeil)?|garten|terrasse|balkon|keller|garage)|(?:wohn|schlaf|kinder|bade)zimmer|(?:realisierbar|möglich|zusätzlich|durchschnittlich)en?(?= wohn)|küche|bad|loggia|grund|grdst\\.?|nfl\\.?|(?:plot|land|garden|usable)(?: area| size)?`,
};

export const ROOM_LABELS = {
  total:
    '(?:anzahl (?:der )?)?zimmern?|zimmer(?:an)?zahl|zimmerwohnung|zi\\.?|zkb|raum-?wohnung|rooms?|locali',
  other: `${PREFIX}(?:zimmern?|etagen?(?:anzahl)?|geschosse?|stellpl(?:atz|ätze)|einheiten)|bäder|bad|stock|floor|(?:bed|bath)rooms?`,
};
