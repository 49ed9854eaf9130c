import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { refreshOrders } from '@app/api';
import { Dialog } from '@app/components/Dialog';
import { useToast } from '@app/components/Toast';
import { useAppDispatch, useAppSelector } from '@app/redux';

import { draftCleared, serverDraftReset } from '../slice';

interface Props {
  /** iOS presents one modal at a time. */
  isOtherModalOpen: boolean;
  onOpenOrder: (orderId: string) => void;
}

/** Appears when the draft was edited after a Submit whose response was lost. */
export function EarlierSubmissionDialog({
  isOtherModalOpen,
  onOpenOrder,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isFocused = useIsFocused();
  // An order has the id of the draft that it was created from.
  const orderId = useAppSelector(({ booking, uploads }) =>
    uploads.isDraftSubmitted ? booking.serverDraftId : null,
  );

  function openOrder(): void {
    if (orderId) {
      dispatch(refreshOrders());
      onOpenOrder(orderId);
    }
  }

  return (
    <Dialog
      isVisible={orderId !== null && isFocused && !isOtherModalOpen}
      title={t('booking.earlierSubmission.title')}
      message={t('booking.earlierSubmission.message')}
      confirm={{
        label: t('booking.earlierSubmission.discard'),
        isDestructive: true,
        onPress: () => {
          dispatch(draftCleared());
          openOrder();
        },
      }}
      dismissLabel={t('booking.earlierSubmission.keep')}
      onDismiss={() => {
        dispatch(serverDraftReset());
        showToast(t('booking.earlierSubmission.kept'));
        openOrder();
      }}
    />
  );
}
