import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFormatters } from '../i18n';
import { translateIssue } from './translateIssue';

/** A react-hook-form whose values are validated by schema, with translated messages. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: zodResolver(schema, {
      error: issue => translateIssue(t, formatters, issue),
    }),
  });
}
