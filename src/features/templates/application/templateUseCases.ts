import { PLAN_LIMITS, type TemplateFields } from '@giebel/core';
import { v4 as createUuid } from 'uuid';
import type { UseCaseContext } from '../../../shared/context';

export class TemplatePlanError extends Error {}

export type NewTemplate = Omit<TemplateFields, 'builtIn'>;

export async function createTemplate(
  { store, getAccount }: UseCaseContext,
  input: NewTemplate,
): Promise<void> {
  const { plan } = getAccount();
  if (!PLAN_LIMITS[plan].hasOwnTemplates) {
    throw new TemplatePlanError(`Plan ${plan} admits no own templates`);
  }
  await store.commitWrites([
    {
      entity: 'template',
      operation: 'create',
      recordId: createUuid(),
      fields: { ...input, builtIn: false },
    },
  ]);
}

export function deleteTemplate(
  { store }: UseCaseContext,
  templateId: string,
): Promise<void> {
  return store.commitWrites([
    { entity: 'template', operation: 'delete', recordId: templateId },
  ]);
}
