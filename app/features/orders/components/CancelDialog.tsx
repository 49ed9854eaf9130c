import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { type Order, useCancelOrderMutation } from '@app/api';
import { RequestErrorBanner } from '@app/components/Banner';
import { Dialog } from '@app/components/Dialog';
import { useDateFormats } from '@app/i18n';

import { useOrderChange } from '../hooks/useOrderChange';
import { noteSchema } from '../noteSchema';
import { NoteField } from './NoteField';

const cancellationSchema = z.object({ reason: noteSchema });

interface Props {
  order: Order;
  isVisible: boolean;
  onClose: () => void;
}

export function CancelDialog({
  order,
  isVisible,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSlot } = useDateFormats();
  const reportChange = useOrderChange(order.id);
  const [cancelOrder, { isLoading, isError, error, reset }] =
    useCancelOrderMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });

  // On success the order is closed, which unmounts this dialog.
  const submitCancellation = handleSubmit(cancellationRequest =>
    reportChange(
      cancelOrder({ id: order.id, cancellationRequest }),
      t('orders.cancel.done'),
    ),
  );

  return (
    <Dialog
      isVisible={isVisible}
      title={t('orders.cancel.title')}
      message={t('orders.cancel.message', { slot: formatSlot(order) })}
      confirm={{
        label: t('orders.cancel.confirm'),
        onPress: () => submitCancellation(),
        isDestructive: true,
        isBusy: isLoading,
      }}
      dismissLabel={t('orders.cancel.dismiss')}
      onDismiss={() => {
        reset();
        onClose();
      }}
    >
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <NoteField
            label={t('orders.cancel.reason')}
            value={field.value}
            onChangeText={field.onChange}
            isTooLong={fieldState.invalid}
          />
        )}
      />
      {isError && <RequestErrorBanner error={error} />}
    </Dialog>
  );
}
