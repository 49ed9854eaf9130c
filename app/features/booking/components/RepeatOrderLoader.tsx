import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOrderQuery } from '@app/api';
import { Dialog } from '@app/components/Dialog';
import { ErrorState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SkeletonList } from '@app/components/Skeleton';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { sizes } from '@app/theme';

import { repeatOrder } from '../repeatOrder';
import { selectHasDraft } from '../selectors';
import { draftCleared } from '../slice';

interface Props {
  orderId: string;
  /** Called once the draft is the order's copy, or the seller has kept the unsent one. */
  onDone: () => void;
}

/** The first step of "Book again": loads the order, and asks before replacing an unsent draft. */
export function RepeatOrderLoader({ orderId, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(selectHasDraft);
  const { data: order, error, isError, refetch } = useGetOrderQuery(orderId);

  useEffect(() => {
    if (order && !hasDraft) {
      dispatch(repeatOrder(order));
      onDone();
    }
  }, [dispatch, hasDraft, onDone, order]);

  return (
    <ScreenLayout
      header={{ title: t('common.bookPickup'), variant: 'compact' }}
    >
      {!order && isError ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={4} leadingSize={sizes.smallTile} />
      )}
      <Dialog
        isVisible={order !== undefined && hasDraft}
        title={t('booking.repeat.replaceTitle')}
        message={t('booking.repeat.replaceMessage', {
          reference: order?.reference,
        })}
        confirm={{
          label: t('booking.repeat.replace'),
          onPress: () => dispatch(draftCleared()),
        }}
        dismissLabel={t('booking.repeat.keep')}
        onDismiss={onDone}
      />
    </ScreenLayout>
  );
}
