import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { toRequestError, useGetRateHistoryQuery } from '@app/api';
import { TextButton } from '@app/components/Button';
import { Skeleton, SkeletonBlock } from '@app/components/Skeleton';
import { Text } from '@app/components/Text';
import { spacing } from '@app/theme';

import { CHART_HEIGHT } from '../stepChart';
import { RateChart } from './RateChart';

export function RateTrend({
  rateItemId,
}: {
  rateItemId: string;
}): ReactElement {
  const { t } = useTranslation();
  const {
    currentData: points,
    error,
    isError,
    refetch,
  } = useGetRateHistoryQuery(rateItemId, {
    refetchOnMountOrArgChange: true,
  });

  if (points) {
    return (
      <View style={styles.trend}>
        <RateChart points={points} />
      </View>
    );
  }
  if (isError) {
    const isOffline = toRequestError(error).code === 'offline';
    return (
      <View style={styles.failure}>
        <Text variant="callout" color="secondaryText" style={styles.message}>
          {t(isOffline ? 'rates.trend.offline' : 'rates.trend.failed')}
        </Text>
        <TextButton label={t('common.retry')} onPress={refetch} />
      </View>
    );
  }
  return (
    <Skeleton style={styles.trend}>
      <SkeletonBlock height={CHART_HEIGHT} />
      <SkeletonBlock width="40%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  trend: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  message: { flex: 1 },
});
