import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type OrderStatus, refreshOrders } from '@app/api';
import { OutdatedBanner } from '@app/components/Banner';
import { EmptyState, ErrorState } from '@app/components/EmptyState';
import { ScrapIllustration } from '@app/components/Illustration';
import { ListHeader } from '@app/components/ListSection';
import { LargeTitle, ScreenFrame } from '@app/components/ScreenLayout';
import { GroupedRow, ScreenList } from '@app/components/ScreenList';
import { SkeletonList } from '@app/components/Skeleton';
import { useRefresh } from '@app/hooks/useRefresh';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux';
import { sizes, spacing } from '@app/theme';

import { NextPageRow } from '../components/NextPageRow';
import { OrderListRow } from '../components/OrderListRow';
import { SummaryTiles } from '../components/SummaryTiles';
import { useOrderList } from '../hooks/useOrderList';
import type { OrderListItem } from '../orderList';

export function OrdersScreen({
  navigation,
}: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { items, isComplete, error } = useOrderList();
  const refetch = () => dispatch(refreshOrders());
  const refresh = useRefresh(refetch);
  const title = t('orders.list.title');

  function renderPlaceholder(): ReactElement {
    if (!isComplete) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={5} leadingSize={sizes.button} />
      );
    }
    return (
      <EmptyState
        illustration={<ScrapIllustration />}
        title={t('orders.list.empty.title')}
        message={t('orders.list.empty.message')}
        action={{
          label: t('common.bookPickup'),
          onPress: () => navigation.navigate('BookPickup'),
        }}
      />
    );
  }

  return (
    <ScreenFrame header={{ title, variant: 'large' }}>
      <ScreenList
        refresh={refresh}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListEmptyComponent={renderPlaceholder()}
        testID="order-list"
      >
        <LargeTitle title={title} />
        {(isComplete || items.length > 0) && (
          <OutdatedBanner
            subject="orders"
            hasReadFailed={error !== undefined}
            onRetry={refetch}
          />
        )}
        <SummaryTiles />
      </ScreenList>
    </ScreenFrame>
  );
}

function renderItem({
  item,
  index,
}: {
  item: OrderListItem;
  index: number;
}): ReactElement {
  switch (item.type) {
    case 'header':
      return <GroupHeader status={item.status} isFirst={index === 0} />;
    case 'order':
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <OrderListRow order={item.order} />
        </GroupedRow>
      );
    case 'nextPage':
      return (
        <GroupedRow isFirst={false} isLast>
          <NextPageRow key={item.status} status={item.status} />
        </GroupedRow>
      );
  }
}

function GroupHeader({
  status,
  isFirst,
}: {
  status: OrderStatus;
  isFirst: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.groupHeader, !isFirst && styles.afterGroup]}>
      <ListHeader title={t(`orders.statuses.${status}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingBottom: spacing.sm },
  afterGroup: { paddingTop: spacing.lg },
});
