import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOrderQuery } from '@app/api';
import { OutdatedBanner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { ErrorState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useRefresh } from '@app/hooks/useRefresh';
import type { ScreenProps } from '@app/navigation/routes';

import { BookingSuccess } from '../components/BookingSuccess';
import { OpenOrderActions } from '../components/OpenOrderActions';
import { OrderSections } from '../components/OrderSections';
import { OrderSkeleton } from '../components/OrderSkeleton';
import { ShareReceiptButton } from '../components/ShareReceiptButton';
import { isOpenStatus } from '../orderRules';

export function OrderDetailScreen({
  navigation,
  route,
}: ScreenProps<'OrderDetail'>): ReactElement {
  const { orderId, isNewBooking } = route.params;
  const { t } = useTranslation();
  const {
    currentData: order,
    error,
    isError,
    refetch,
  } = useGetOrderQuery(orderId);
  const refresh = useRefresh(refetch);

  if (!order) {
    return (
      <ScreenLayout
        header={{ title: t('orders.detail.untitled'), variant: 'compact' }}
      >
        {isError ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <OrderSkeleton />
        )}
      </ScreenLayout>
    );
  }

  const isUnchangedSinceBooking = order.events.length === 1;

  return (
    <ScreenLayout
      header={{
        title: t('orders.detail.title', { reference: order.reference }),
        variant: 'compact',
        action:
          order.status === 'completed' ? (
            <ShareReceiptButton order={order} />
          ) : undefined,
      }}
      refresh={refresh}
      footer={
        isOpenStatus(order.status) ? (
          <OpenOrderActions order={order} />
        ) : (
          <Button
            icon="repeat"
            label={t('orders.detail.bookAgain')}
            onPress={() =>
              navigation.navigate('BookPickup', { repeatOrderId: order.id })
            }
          />
        )
      }
    >
      {isNewBooking && isUnchangedSinceBooking && <BookingSuccess />}
      <OutdatedBanner
        subject="orders"
        hasReadFailed={isError}
        onRetry={refetch}
      />
      <OrderSections order={order} />
    </ScreenLayout>
  );
}
