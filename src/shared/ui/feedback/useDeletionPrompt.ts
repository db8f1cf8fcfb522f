import { useTranslation } from 'react-i18next';
import { useConfirmation } from './confirmation';
import { useAction } from './useAction';

interface DeletionPrompt {
  title: string;
  message: string;
  onConfirm(): Promise<void>;
}

/** Returns a function that asks in a sheet before it runs onConfirm. */
export function useDeletionPrompt({
  onConfirm,
  ...texts
}: DeletionPrompt): () => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  return () =>
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        ...texts,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await onConfirm();
      }
    });
}
