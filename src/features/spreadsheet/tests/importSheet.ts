import type { Worksheet } from '@giebel/core';
import type { UseCaseContext } from '../../../shared/context';
import { getRemainingPropertyCount } from '../../properties';
import { importRows } from '../application/importRows';
import { planImport } from '../domain/planImport';
import { readSheet } from './readSheet';

export async function importSheet(
  context: UseCaseContext,
  sheet: Worksheet,
  onProgress = jest.fn(),
  signal?: AbortSignal,
) {
  const plan = await planImport(await readSheet(sheet), {
    properties: context.store.listRecords('property'),
    contacts: context.store.listRecords('contact'),
    remainingPropertyCount: getRemainingPropertyCount(context),
  });
  await importRows(context, plan.newRows, onProgress, signal);
  return plan;
}
