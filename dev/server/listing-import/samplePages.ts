import { getListingKey } from '@giebel/core';

export const SAMPLE_HOST = 'listings.example';

const SAMPLE_LISTINGS = [
  {
    path: 'altbau',
    title: 'Helle Altbauwohnung mit Balkon am Kanal',
    address: 'Kranichstraße 12, 04229 Leipzig (Plagwitz)',
    facts: {
      Kaufpreis: '289.000 €',
      Zimmer: '3',
      Wohnfläche: '84,5 m²',
      Hausgeld: '265 €',
    },
  },
  {
    path: 'haus',
    title: 'Voll vermietetes Mehrfamilienhaus mit sechs Einheiten',
    address: '06114 Halle (Saale)',
    facts: {
      Kaufpreis: '745.000 €',
      Zimmer: '16',
      Wohnfläche: '412 m²',
      Grundstück: '630 m²',
    },
  },
  {
    path: 'miete',
    title: 'Dachgeschoss mit Loggia zur Miete',
    address: 'Am Reiherhof 5, 01127 Dresden',
    facts: {
      Kaltmiete: '780 €',
      Warmmiete: '990 €',
      Zimmer: '2,5',
      Wohnfläche: '68 m²',
    },
  },
  {
    path: 'blocked',
    title: 'Stadthaus mit Garten in ruhiger Lage',
    address: 'Zeisigweg 8, 99092 Erfurt',
    facts: {
      Kaufpreis: '498.000 €',
      Zimmer: '5',
      Wohnfläche: '142 m²',
      Grundstück: '310 m²',
    },
    isBlockedForServer: true,
  },
];

const STYLE_SHEET = `
  body { margin: 0; font: 15px/1.4 sans-serif; color: #292524; background: #fff; }
  nav { padding: 14px 16px; font-weight: bold; color: #fff; background: #115e59; }
  main { padding: 0 16px; }
  h1 { font-size: 21px; line-height: 1.25; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 10px 0; text-align: left; border-top: 1px solid #e7e5e4; }`;

function renderPage({
  title,
  address,
  facts,
}: (typeof SAMPLE_LISTINGS)[number]): string {
  const rows = Object.entries(facts).map(
    ([label, value]) => `<tr><th>${label}</th><td>${value}</td></tr>`,
  );
  return `<!doctype html>
    <html lang="de">
      <head><title>${title}</title><style>${STYLE_SHEET}</style></head>
      <body>
        <nav>${SAMPLE_HOST}</nav>
        <main><h1>${title}</h1><p>${address}</p><table>${rows.join('')}</table></main>
      </body>
    </html>`;
}

export function getSampleUrl(path: string): string {
  return `https://${SAMPLE_HOST}/${path}`;
}

export function findSamplePage(url: string) {
  const listing = SAMPLE_LISTINGS.find(
    ({ path }) => getListingKey(getSampleUrl(path)) === getListingKey(url),
  );
  return (
    listing && {
      html: renderPage(listing),
      isBlockedForServer: listing.isBlockedForServer,
    }
  );
}
