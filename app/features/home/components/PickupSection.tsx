import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { OPEN_ORDERS_FILTER, useListOrdersQuery } from '@app/api';
import { Banner } from '@app/components/Banner';
import { Card } from '@app/components/Card';
import { Skeleton, SkeletonBlock } from '@app/components/Skeleton';
import { useServerTime } from '@app/hooks/useServerTime';
import { spacing } from '@app/theme';

import { findNextPickup } from '../findNextPickup';
import { HowItWorksCard } from './HowItWorksCard';
import { NextPickupCard } from './NextPickupCard';

export function PickupSection(): ReactElement {
  const { t } = useTranslation();
  const {
    data: page,
    isError,
    refetch,
  } = useListOrdersQuery(OPEN_ORDERS_FILTER);
  const nextPickupId = useServerTime(
    nowMs => findNextPickup(page?.results ?? [], nowMs)?.id ?? '',
  );

  if (page) {
    const order = page.results.find(({ id }) => id === nextPickupId);
    return order ? <NextPickupCard order={order} /> : <HowItWorksCard />;
  }
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        message={t('home.pickup.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <Card style={styles.skeleton}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="70%" height={spacing.xl} />
        <SkeletonBlock width="50%" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
