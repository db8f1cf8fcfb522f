/** @jest-environment node */
import type { Property } from '@giebel/core';
import fc from 'fast-check';
import { parseCsv } from '../../../../server/src/features/spreadsheet/parseCsv';
import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import {
  buildContact,
  buildProperty,
  buildTask,
  type RecordLists,
} from '../../../../test/factories';
import { createI18n, LANGUAGES, type Language } from '../../../shared/i18n';
import { createPropertiesFile } from '../application/exportFiles';
import { importSheet } from './importSheet';
import { createPropertyArbitrary } from './propertyArbitrary';

describe('exporting as CSV', () => {
  async function exportCsv(records: RecordLists, language: Language = 'de') {
    return createPropertiesFile(
      await createUseCaseContext(records),
      createI18n(language).t,
    ).text;
  }

  async function exportAndImport(records: RecordLists, language?: Language) {
    const context = await createUseCaseContext();
    await importSheet(context, {
      rows: parseCsv(Buffer.from(await exportCsv(records, language))),
    });
    return context.store;
  }

  it('writes a byte order mark, semicolons, decimal commas and a ZIP that stays text', async () => {
    const property = buildProperty({
      title: 'Loft',
      zip: '04229',
      price: 189000,
      areaSqm: 61.5,
    });

    expect(await exportCsv({ property: [property] })).toMatch(
      /^\uFEFFTitel;Straße;PLZ;.*\r\nLoft;;04229\u00a0;;DE;189000;61,5;;Neu;/,
    );
  });

  it.each(['=1+1', '+49 171', '-Keller\n-Dach', '@SUM(A1)'])(
    'keeps %j text',
    async title => {
      const rows = parseCsv(
        Buffer.from(await exportCsv({ property: [buildProperty({ title })] })),
      );

      expect(rows[1]?.[0]).toBe(`'${title}`);
    },
  );

  it('restores contacts in their order, and the next follow-up', async () => {
    const owner = buildContact({
      type: 'owner',
      name: 'Uwe Lenz',
      phone: '+49 171 3920012',
    });
    const agent = buildContact({
      company: 'Kranich & Partner',
      email: 'jana@example.org',
    });
    const property = buildProperty({ contactIds: [owner.id, agent.id] });
    const task = buildTask({ propertyId: property.id, note: 'Anrufen' });

    const store = await exportAndImport({
      property: [property],
      contact: [agent, owner],
      task: [task],
    });

    expect(
      store
        .listRecords('property')[0]
        ?.contactIds.map(id => store.getRecord('contact', id)),
    ).toMatchObject([
      { type: 'owner', name: 'Uwe Lenz', phone: '+49 171 3920012' },
      {
        type: 'agent',
        company: 'Kranich & Partner',
        email: 'jana@example.org',
      },
    ]);
    expect(store.listRecords('task')).toMatchObject([
      { dueAt: task.dueAt, note: 'Anrufen' },
    ]);
  });

  it.each(LANGUAGES)(
    'gives equal properties after an import into an empty account (%s)',
    async language => {
      const omitMetadata = ({ id, updatedAt, ...fields }: Property) => fields;

      await fc.assert(
        fc.asyncProperty(
          fc.array(createPropertyArbitrary(), { minLength: 1 }),
          async properties => {
            const store = await exportAndImport(
              { property: properties },
              language,
            );

            expect(store.listRecords('property').map(omitMetadata)).toEqual(
              properties.map(omitMetadata),
            );
          },
        ),
        { seed: 7, numRuns: 60 },
      );
    },
  );
});
