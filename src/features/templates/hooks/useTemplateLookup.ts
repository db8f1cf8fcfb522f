import type { Template } from '@giebel/core';
import { useRecords } from '../../../shared/context';
import { findBuiltInTemplate } from '../domain/builtInTemplates';

/** Returns a function that finds a built-in or an own template. */
export function useTemplateLookup() {
  const ownTemplates = useRecords('template');
  return function findTemplate(
    templateId: string | null | undefined,
  ): Template | undefined {
    return (
      findBuiltInTemplate(templateId) ??
      ownTemplates.find(({ id }) => id === templateId)
    );
  };
}
