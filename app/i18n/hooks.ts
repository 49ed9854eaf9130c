import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, toRequestError } from '@app/api';
import { useToday } from '@app/hooks/useServerTime';

import { createDateFormats, type DateFormats } from './dateFormats';

interface Named {
  name: string;
  nameHi: string | null;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Returns a function that picks an area's, category's or item's name for the current language. */
export function useLocalizedName(): (named: Named) => string {
  const language = useLanguage();
  return useCallback(
    ({ name, nameHi }) => (language === 'hi' && nameHi ? nameHi : name),
    [language],
  );
}

export function useDateFormats(): DateFormats {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  return useMemo(
    () => createDateFormats(t, language, today),
    [t, language, today],
  );
}

/** Returns a function that turns a failed request into the seller's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    // The second key covers a code that a newer server added.
    error => t([`errors.${toRequestError(error).code}`, 'errors.unexpected']),
    [t],
  );
}
