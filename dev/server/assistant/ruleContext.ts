import type { ModelInput } from '../../../server/src/features/assistant';

export type InputProperty = ModelInput['data']['properties'][number];

const GERMAN_PATTERN =
  /[äöü]\w* |\b(ist|welche|wie|wurde|heute|überfällig|setze?|verschiebe?|schreibe?|entwirf|notiz|notiere|lege?|kürzer|persönlicher)\b/i;
const ENGLISH_PATTERN =
  /\b(what|which|how|the|to|set|move|add|create|draft|shorter|more)\b/i;

function isGermanQuestion({ question, language }: ModelInput): boolean {
  return (
    !ENGLISH_PATTERN.test(question) &&
    (GERMAN_PATTERN.test(question) || language === 'de')
  );
}

/** Returns what every rule of the stand-in works with. */
export function createRuleContext(input: ModelInput) {
  const isGerman = isGermanQuestion(input);
  const { properties } = input.data;
  return {
    ...input,
    focusedProperty: properties.find(({ focus }) => focus),
    pickText: (english: string, german: string) =>
      isGerman ? german : english,
    formatNumber: (value: number) =>
      value.toLocaleString(isGerman ? 'de' : 'en'),
    /** localTime is in the model's format, "Fri 2027-01-08 16:30". */
    formatDay: (localTime: string) =>
      new Date(localTime.slice(4)).toLocaleDateString(
        isGerman ? 'de' : 'en-GB',
        { day: 'numeric', month: 'short' },
      ),
    formatLink: (propertyId: string) =>
      `[${properties.find(({ id }) => id === propertyId)?.title}](${propertyId})`,
  };
}

export type RuleContext = ReturnType<typeof createRuleContext>;
