import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useLanguage } from '@app/i18n';
import { languageSelected, useAppDispatch } from '@app/redux';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { ScaleIllustration } from './ScaleIllustration';

const ILLUSTRATION_MIN_HEIGHT = 96;

/** Grows into the height that the form leaves free. */
export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <View style={styles.hero}>
      <View style={styles.bar}>
        <Icon name="scale-balance" color="accent" size={sizes.largeIcon} />
        <Text variant="headline" color="onBrand" style={styles.name}>
          {t('common.appName')}
        </Text>
        <TextButton
          icon="translate"
          label={t('auth.otherLanguage')}
          color="onBrand"
          onPress={() => dispatch(languageSelected(otherLanguage))}
          style={styles.languageButton}
        />
      </View>
      <View style={styles.illustration}>
        <ScaleIllustration />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hero: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
    backgroundColor: colors.brand,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  languageButton: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.brandHighlight,
    borderRadius: radii.full,
  },
  illustration: { flexGrow: 1, minHeight: ILLUSTRATION_MIN_HEIGHT },
}));
