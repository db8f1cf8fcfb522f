import { MAX_LISTING_TEXT_LENGTH, parseListingText } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../../shared/context';
import { useDiscardGuard, useZodForm } from '../../../shared/forms';
import { useAppNavigation, type RouteParams } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { extractPortalListingUrl } from '../domain/sharedText';

const textFormSchema = z.object({
  text: z.string().trim().min(1).max(MAX_LISTING_TEXT_LENGTH),
});

export function useImportTextViewModel({
  text: initialText = '',
  sourceUrl,
}: RouteParams['ImportText']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clipboard } = useServices();
  const { runAction } = useAction();
  const form = useZodForm(textFormSchema, { text: initialText });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function importText({ text }: { text: string }) {
    const listing = parseListingText(text);
    if (!listing) {
      form.setError('text', { message: t('listingImport.text.nothingFound') });
      return;
    }
    releaseGuard();
    if (sourceUrl === undefined) {
      navigation.replace('ImportResult', {
        sourceUrl: extractPortalListingUrl(text),
        listing,
      });
    } else {
      navigation.popTo('ImportResult', { sourceUrl, listing });
    }
  }

  async function appendClipboard() {
    const parts = [form.getValues('text'), await clipboard.getString()];
    form.setValue('text', parts.filter(Boolean).join('\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {
    form,
    pasteText: () => runAction(appendClipboard),
    submitText: () => runAction(form.handleSubmit(importText)),
  };
}
