import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '@app/components/Card';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

const STEPS = [
  { key: 'book', icon: 'camera-outline' },
  { key: 'weigh', icon: 'scale-balance' },
  { key: 'getPaid', icon: 'currency-inr' },
] as const;

const MIN_STEP_WIDTH = 76;

export function HowItWorksCard(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Text
        role="heading"
        aria-level={2}
        variant="sectionTitle"
        color="onBrand"
      >
        {t('home.howItWorks.title')}
      </Text>
      <View style={styles.steps}>
        {STEPS.map(({ key, icon }, index) => (
          <View
            key={key}
            style={[styles.step, { flexBasis: MIN_STEP_WIDTH * fontScale }]}
          >
            <View style={styles.iconRow}>
              <View style={styles.icon}>
                <Icon name={icon} color="accent" size={sizes.largeIcon} />
              </View>
              {index < STEPS.length - 1 && <View style={styles.connector} />}
            </View>
            <Text variant="callout" color="onBrand">
              {t(`home.howItWorks.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.md, backgroundColor: colors.brand },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  step: { flexGrow: 1, gap: spacing.sm },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: {
    minWidth: sizes.largeTile,
    minHeight: sizes.largeTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandHighlight,
  },
  connector: {
    flex: 1,
    height: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.brandHighlight,
  },
}));
