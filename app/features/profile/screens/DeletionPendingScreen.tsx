import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  OPEN_ORDERS_FILTER,
  useListOrdersQuery,
  useWithdrawDeletionMutation,
} from '@app/api';
import { RequestErrorBanner } from '@app/components/Banner';
import { Button, TextButton } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useToast } from '@app/components/Toast';
import {
  selectUser,
  signOut,
  useAppDispatch,
  useAppSelector,
} from '@app/redux';

import { DeletionDueCard } from '../components/DeletionDueCard';
import { RemainingOrders } from '../components/RemainingOrders';

export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const dueAt = useAppSelector(state => selectUser(state)?.deletionDueAt);
  const orders = useListOrdersQuery(OPEN_ORDERS_FILTER).data?.results ?? [];
  const hasOrders = orders.length > 0;
  const [withdrawDeletion, { isLoading, error }] =
    useWithdrawDeletionMutation();

  async function withdrawRequest(): Promise<void> {
    const { data } = await withdrawDeletion();
    if (data) {
      showToast(t('profile.pending.withdrawn'));
    }
  }

  const footer = (
    <>
      {error ? <RequestErrorBanner error={error} /> : null}
      <Button
        label={t('profile.pending.withdraw')}
        isBusy={isLoading}
        onPress={withdrawRequest}
      />
      <TextButton
        label={t('profile.signOut.action')}
        isDisabled={isLoading}
        onPress={() => dispatch(signOut())}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <EmptyState
        // On a small screen it would push the orders out of sight.
        illustration={
          !hasOrders && (
            <IconIllustration icon="account-clock-outline" tone="warning" />
          )
        }
        title={t('profile.pending.title')}
        message={t('profile.pending.message')}
      />
      {hasOrders && <RemainingOrders orders={orders} />}
      {dueAt ? <DeletionDueCard dueAt={dueAt} /> : null}
    </ScreenLayout>
  );
}
