import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@app/api';
import { IconTile } from '@app/components/IconTile';
import { ListRow, RadioIndicator } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Sheet } from '@app/components/Sheet';
import { useLanguage } from '@app/i18n';
import { languageSelected, useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';
import { tileColors } from '@app/theme';

const LANGUAGES: Language[] = ['en', 'hi'];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(language: Language): void {
    haptics.playSelection();
    dispatch(languageSelected(language));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title={t('profile.language')}
        value={t(`profile.languageNames.${currentLanguage}`)}
        leading={<IconTile icon="translate" color={tileColors.blue} />}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('profile.language')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ListSection
          role="radiogroup"
          aria-label={t('profile.language')}
          footer={t('profile.languageHint')}
        >
          {LANGUAGES.map(language => (
            <ListRow
              key={language}
              role="radio"
              aria-checked={language === currentLanguage}
              title={t(`profile.languageNames.${language}`)}
              trailing={
                <RadioIndicator isSelected={language === currentLanguage} />
              }
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
