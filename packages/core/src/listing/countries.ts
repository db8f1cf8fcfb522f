/** Other codes, names and top-level domains, by ISO 3166-1 alpha-2 code. */
const COUNTRY_ALIASES = {
  DE: ['deu', 'd', 'brd', 'deutschland', 'germany'],
  AT: ['aut', 'a', 'oesterreich', 'österreich', 'austria'],
  CH: ['che', 'schweiz', 'switzerland'],
  BE: ['bel', 'belgien', 'belgium'],
  CZ: ['cze', 'tschechien', 'czechia'],
  DK: ['dnk', 'dänemark', 'denmark'],
  ES: ['esp', 'spanien', 'spain'],
  FR: ['fra', 'frankreich', 'france'],
  GB: ['gbr', 'uk', 'united kingdom'],
  GR: ['grc', 'griechenland', 'greece'],
  HR: ['hrv', 'kroatien', 'croatia'],
  IE: ['irl', 'irland', 'ireland'],
  IT: ['ita', 'italien', 'italy'],
  LU: ['lux', 'luxemburg', 'luxembourg'],
  NL: ['nld', 'niederlande', 'netherlands'],
  PL: ['pol', 'polen', 'poland'],
  PT: ['prt', 'portugal'],
  US: ['usa', 'united states'],
};

export function findCountryCode(name = ''): string | undefined {
  return Object.entries(COUNTRY_ALIASES).find(
    ([code, aliases]) =>
      code === name.toUpperCase() || aliases.includes(name.toLowerCase()),
  )?.[0];
}
