import type { TFunction } from 'i18next';
import type { z } from 'zod';
import type { Formatters } from '../i18n';
import type { common } from '../i18n/locales/en/common';

/** A refinement selects its message with `params: { reason }`. */
type ValidationReason = keyof typeof common.validation;

export function translateIssue(
  t: TFunction,
  { formatNumber }: Formatters,
  issue: z.core.$ZodRawIssue,
): string {
  switch (issue.code) {
    case 'custom':
      return t(
        `common.validation.${(issue.params?.reason ?? 'invalid') as ValidationReason}`,
      );
    case 'too_big':
      return t(
        issue.origin === 'string'
          ? 'common.validation.tooLong'
          : 'common.validation.tooLarge',
        {
          limit: formatNumber(Number(issue.maximum)),
        },
      );
    case 'too_small': {
      const limit = formatNumber(Number(issue.minimum));
      if (issue.origin === 'string') {
        return t(
          issue.input === ''
            ? 'common.validation.required'
            : 'common.validation.tooShort',
          { limit },
        );
      }
      return t(
        issue.inclusive
          ? 'common.validation.tooSmall'
          : 'common.validation.notAbove',
        { limit },
      );
    }
    case 'not_multiple_of':
      return t('common.validation.step', {
        step: formatNumber(Number(issue.divisor)),
      });
    default:
      return t(
        issue.expected === 'int'
          ? 'common.validation.wholeNumber'
          : 'common.validation.invalid',
      );
  }
}
