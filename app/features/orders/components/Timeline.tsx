import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Order, OrderEventType } from '@app/api';
import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useDateFormats } from '@app/i18n';
import { type ColorName, createStylesHook, sizes, spacing } from '@app/theme';

import { createTimeline } from '../timeline';

interface Marker {
  name: IconName;
  color: ColorName;
}

const UPCOMING_MARKER: Marker = {
  name: 'circle-outline',
  color: 'secondaryText',
};
const DONE_MARKER: Marker = { name: 'check-circle', color: 'primary' };
const EVENT_MARKERS: Partial<Record<OrderEventType, Marker>> = {
  cancelled: { name: 'close-circle', color: 'error' },
  problem_reported: { name: 'alert-circle', color: 'warning' },
  rescheduled: { name: 'clock', color: 'info' },
};

export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const styles = useStyles();
  const steps = createTimeline(order);

  return (
    <View>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const marker =
          step.occurredAt === null
            ? UPCOMING_MARKER
            : (EVENT_MARKERS[step.type] ?? DONE_MARKER);
        return (
          <View
            key={index}
            accessible
            style={styles.step}
            testID="timeline-step"
          >
            <View style={styles.track}>
              <Icon {...marker} size={sizes.largeIcon} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              {step.occurredAt === null ? (
                <Text color="secondaryText">
                  {t(`orders.upcomingSteps.${step.type}`)}
                </Text>
              ) : (
                <>
                  <Text>{t(`orders.events.${step.type}`)}</Text>
                  <Text variant="caption" color="secondaryText">
                    {formatDateTime(step.occurredAt)}
                  </Text>
                </>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: spacing.xxs, backgroundColor: colors.separator },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  spaced: { paddingBottom: spacing.lg },
}));
