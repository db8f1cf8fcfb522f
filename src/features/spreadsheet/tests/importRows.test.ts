import type { Worksheet } from '@giebel/core';
import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import { buildContact, buildProperty } from '../../../../test/factories';
import type { UseCaseContext } from '../../../shared/context';
import { importSheet } from './importSheet';
import { buildSheet } from './readSheet';

function buildLargeSheet(rowCount: number): Worksheet {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `Loft ${index};Jana Brandt;12.01.2027`,
  );
  return buildSheet('Objekt;Makler;WV', ...lines);
}

function countRecords({ store }: UseCaseContext): number[] {
  return (['property', 'contact', 'task'] as const).map(
    entity => store.listRecords(entity).length,
  );
}

describe('importing', () => {
  it('adds nothing the second time', async () => {
    const context = await createUseCaseContext();
    await importSheet(context, buildLargeSheet(3));

    await importSheet(context, buildLargeSheet(3));

    expect(countRecords(context)).toEqual([3, 1, 3]);
  });

  it('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await importSheet(
      await createUseCaseContext(),
      buildLargeSheet(300),
      onProgress,
    );

    expect(onProgress.mock.calls).toEqual([[249], [300]]);
  });

  it('stops after the current batch when aborted', async () => {
    const context = await createUseCaseContext();

    await importSheet(
      context,
      buildLargeSheet(300),
      jest.fn(),
      AbortSignal.abort(),
    );

    expect(countRecords(context)).toEqual([249, 1, 249]);
  });

  it('completes an interrupted import on the next attempt', async () => {
    const context = await createUseCaseContext();
    const failNextWrite = jest.fn(() =>
      jest
        .spyOn(context.storage, 'setMany')
        .mockRejectedValueOnce(new Error('disk full')),
    );
    await expect(
      importSheet(context, buildLargeSheet(300), failNextWrite),
    ).rejects.toThrow('disk full');

    await importSheet(context, buildLargeSheet(300));

    expect(countRecords(context)).toEqual([300, 1, 300]);
  });

  it.each([
    ['a changed price', 'Loft;Lindenstr. 14;;175.000;'],
    [
      'the same listing',
      'Altbau;;;;http://portal.example/expose/1?utm_source=app',
    ],
  ])('recognizes a stored property with %s', async (_name, line) => {
    const property = buildProperty({
      title: 'Loft',
      street: 'Lindenstraße 14',
      price: 189000,
      sourceUrl: 'https://portal.example/expose/1',
    });
    const context = await createUseCaseContext({ property: [property] });

    const plan = await importSheet(
      context,
      buildSheet('Objekt;Straße;Ort;Preis;Link', line),
    );

    expect(plan.duplicateRows).toMatchObject([
      { duplicate: { propertyTitle: 'Loft' } },
    ]);
  });

  it('skips a repeated row but keeps a second flat in the same house', async () => {
    const sheet = buildSheet(
      'Objekt;Straße;WE',
      'ETW;Am Markt 3;1',
      'ETW;Am Markt 3;2',
      'ETW;Am Markt 3;1',
    );

    const plan = await importSheet(await createUseCaseContext(), sheet);

    expect(plan.duplicateRows).toMatchObject([
      { rowNumber: 4, duplicate: { rowNumber: 2 } },
    ]);
  });

  it.each([
    [
      'one person in two spellings',
      'Jana Brandt;0171 3920012',
      'Frau Brandt;+49 171 3920012',
      1,
    ],
    [
      'one person with and without a number',
      'Brandt, Jana;',
      'Jana Brandt;0171 3920012',
      1,
    ],
    [
      'colleagues with one number',
      'Jana Brandt;030 23125001',
      'Uwe Lenz;030 23125001',
      2,
    ],
    [
      'a couple with one number',
      'Frau Lenz;030 23125001',
      'Herr Lenz;030 23125001',
      2,
    ],
    [
      'namesakes with two numbers',
      'Herr Lenz;030 23125001',
      'Herr Lenz;030 23125002',
      2,
    ],
  ])('counts the contacts of %s', async (_name, first, second, expected) => {
    const sheet = buildSheet(
      'Objekt;Makler;Telefon',
      `Loft;${first}`,
      `Villa;${second}`,
    );

    expect(
      (await importSheet(await createUseCaseContext(), sheet)).newContactCount,
    ).toBe(expected);
  });

  it('links a stored contact and completes its details', async () => {
    const contact = buildContact({ name: 'Jana Brandt' });
    const context = await createUseCaseContext({ contact: [contact] });

    await importSheet(
      context,
      buildSheet('Objekt;Makler;Telefon', 'Loft;Jana Brandt;0171 3920012'),
    );

    expect(context.store.listRecords('property')).toMatchObject([
      { contactIds: [contact.id] },
    ]);
    expect(context.store.listRecords('contact')).toMatchObject([
      { phone: '0171 3920012' },
    ]);
  });
});
