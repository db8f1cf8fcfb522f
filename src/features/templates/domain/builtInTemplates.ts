import type { Template } from '@giebel/core';
import { LANGUAGES, type Language } from '../../../shared/i18n';
import { GERMAN_TEMPLATES } from './builtInTemplates.de';
import { ENGLISH_TEMPLATES } from './builtInTemplates.en';

export type TemplatePurpose = keyof typeof ENGLISH_TEMPLATES;

interface BuiltInTemplate extends Template {
  language: Language;
  purpose: TemplatePurpose;
  subject: string;
}

const TEXTS_BY_LANGUAGE = { en: ENGLISH_TEMPLATES, de: GERMAN_TEMPLATES };
const PURPOSES = Object.keys(ENGLISH_TEMPLATES) as TemplatePurpose[];

const BUILT_IN_TEMPLATES = LANGUAGES.flatMap(language =>
  PURPOSES.map((purpose): BuiltInTemplate => ({
    ...TEXTS_BY_LANGUAGE[language][purpose],
    language,
    purpose,
    builtIn: true,
    channel: purpose === 'followUp' ? 'message' : 'email',
    updatedAt: new Date(0).toISOString(),
  })),
);

export function listBuiltInTemplates(language: Language): BuiltInTemplate[] {
  return BUILT_IN_TEMPLATES.filter(template => template.language === language);
}

export function findBuiltInTemplate(
  templateId: string | null | undefined,
): BuiltInTemplate | undefined {
  return BUILT_IN_TEMPLATES.find(({ id }) => id === templateId);
}
