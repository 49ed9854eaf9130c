import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Order, type Slot, useRescheduleOrderMutation } from '@app/api';
import { SlotPickerSheet } from '@app/features/slots';
import { useDateFormats } from '@app/i18n';

import { useOrderChange } from '../hooks/useOrderChange';

interface Props {
  order: Order;
  isVisible: boolean;
  /** False once the order can no longer be rescheduled, which closes the sheet. */
  isAllowed: boolean;
  onClose: () => void;
}

export function RescheduleSheet({
  order,
  isVisible,
  isAllowed,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSlot } = useDateFormats();
  const reportChange = useOrderChange(order.id);
  const [rescheduleOrder, { isLoading, isError, error, reset }] =
    useRescheduleOrderMutation();

  const notices = [
    order.status === 'confirmed' && t('orders.reschedule.returnsToPending'),
    t('orders.reschedule.remaining', { count: order.reschedulesRemaining }),
  ];

  function closeSheet(): void {
    // Keeping a running request's state lets its failure reopen the sheet.
    if (!isLoading) {
      reset();
    }
    onClose();
  }

  async function rescheduleToSlot(slot: Slot): Promise<void> {
    const { slotStart } = slot;
    if (Date.parse(slotStart) === Date.parse(order.slotStart)) {
      closeSheet();
      return;
    }
    const isRescheduled = await reportChange(
      rescheduleOrder({ id: order.id, rescheduleRequest: { slotStart } }),
      t('orders.reschedule.done', { slot: formatSlot(slot) }),
    );
    if (isRescheduled) {
      closeSheet();
    }
  }

  return (
    <SlotPickerSheet
      isVisible={isAllowed && (isVisible || isError)}
      title={t('orders.reschedule.title')}
      notice={notices.filter(Boolean).join(' ')}
      selectedSlotStart={order.slotStart}
      isBusy={isLoading}
      error={isError ? error : undefined}
      onChoose={rescheduleToSlot}
      onDismiss={closeSheet}
    />
  );
}
