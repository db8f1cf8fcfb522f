const COUNTY_PATTERN = /kreis\b|^(?:städte)?region |^regionalverband /i;
/** Berlin, Hamburg and Bremen are also cities. */
const STATE_NAMES = [
  'Baden-Württemberg',
  'Bayern',
  'Brandenburg',
  'Hessen',
  'Mecklenburg-Vorpommern',
  'Niedersachsen',
  'Nordrhein-Westfalen',
  'Rheinland-Pfalz',
  'Saarland',
  'Sachsen',
  'Sachsen-Anhalt',
  'Schleswig-Holstein',
  'Thüringen',
];

/** For a small town, portals put the county or the state where they otherwise put the city. */
export function isRegionName(name: string): boolean {
  return COUNTY_PATTERN.test(name) || STATE_NAMES.includes(name);
}
