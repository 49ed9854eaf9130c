import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Card } from '@app/components/Card';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

const SCREEN_TRANSITION_MS = 250;
const INITIAL_SCALE = 0.3;
const SPRING = { duration: 500, dampingRatio: 0.5 };

export function BookingSuccess(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const scale = useSharedValue(INITIAL_SCALE);
  const checkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useAnnouncement(t('orders.booked.title'));
  useEffect(() => {
    haptics.playSuccess();
    scale.set(withDelay(SCREEN_TRANSITION_MS, withSpring(1, SPRING)));
  }, [haptics, scale]);

  return (
    <Card style={styles.card}>
      <View style={styles.halo}>
        <Animated.View style={[styles.check, checkStyle]}>
          <Icon name="check-bold" color="brand" size={spacing.xxl} />
        </Animated.View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="headline" color="onBrand">
          {t('orders.booked.title')}
        </Text>
        <Text variant="callout" color="onBrandSecondary">
          {t('orders.booked.message')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.brand,
  },
  halo: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.brandHighlight,
  },
  check: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
