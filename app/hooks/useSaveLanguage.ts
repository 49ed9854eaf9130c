import { useEffect } from 'react';

import { useUpdateMeMutation } from '@app/api';
import { useLanguage } from '@app/i18n';
import { selectIsOffline, selectUser, useAppSelector } from '@app/redux';

/** Saves the app's language to the server, which writes SMS in it. Called once, at the root. */
export function useSaveLanguage(): void {
  const language = useLanguage();
  const savedLanguage = useAppSelector(state => selectUser(state)?.language);
  const isOffline = useAppSelector(selectIsOffline);
  const [updateMe] = useUpdateMeMutation();

  useEffect(() => {
    if (savedLanguage && savedLanguage !== language && !isOffline) {
      updateMe({ language });
    }
  }, [language, savedLanguage, isOffline, updateMe]);
}
