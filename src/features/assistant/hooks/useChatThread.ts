import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserSession } from '../../../shared/context';
import { showToast } from '../../../shared/ui';
import { ChatThread } from '../infrastructure/ChatThread';

/** For the Assistant tab, which stays mounted until the session ends. */
export function useChatThread() {
  const { i18n } = useTranslation();
  const { storage } = useUserSession();
  const [thread] = useState(
    () =>
      new ChatThread(storage, () =>
        showToast({ message: i18n.t('common.errors.storage'), isError: true }),
      ),
  );
  useEffect(() => {
    void thread.open();
    return () => thread.close();
  }, [thread]);
  return { thread, ...useStore(thread.state) };
}
