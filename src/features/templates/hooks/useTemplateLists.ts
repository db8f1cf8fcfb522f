import { useState } from 'react';
import { usePlanLimits, useRecords } from '../../../shared/context';
import { useLanguage } from '../../../shared/i18n';
import { listBuiltInTemplates } from '../domain/builtInTemplates';

/** The built-in templates start in the app's language. A recipient may need the other one. */
export function useTemplateLists() {
  const [language, setLanguage] = useState(useLanguage());
  const templates = useRecords('template');
  return {
    ownTemplates: [...templates].sort((left, right) =>
      left.name.localeCompare(right.name),
    ),
    builtInTemplates: listBuiltInTemplates(language),
    hasOwnTemplates: usePlanLimits().hasOwnTemplates,
    language,
    setLanguage,
  };
}
