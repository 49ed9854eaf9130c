import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawDeletionMutation } from '@app/api';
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
        illustration={
          <IconIllustration icon="account-clock-outline" tone="warning" />
        }
        title={t('profile.pending.title')}
        message={t('profile.pending.message')}
      />
      {dueAt ? <DeletionDueCard dueAt={dueAt} /> : null}
      <RemainingOrders />
    </ScreenLayout>
  );
}
