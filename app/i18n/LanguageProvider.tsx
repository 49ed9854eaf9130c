import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '@app/redux';
import { selectPreferredLanguage } from '@app/redux/preferencesSlice';
import { useServices } from '@app/services';

import { createI18n } from './createI18n';

/** Uses the language that the seller chose, or else the device's. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { system } = useServices();
  const preferredLanguage = useAppSelector(selectPreferredLanguage);
  const deviceLanguage = /^hi\b/.test(system.getLanguageTag()) ? 'hi' : 'en';
  const language = preferredLanguage ?? deviceLanguage;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
