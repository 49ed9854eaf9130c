import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { IconButton } from '@app/components/Button';
import { useToast } from '@app/components/Toast';
import { useServices } from '@app/services';

import { useReceiptFormats } from '../hooks/useReceiptFormats';

export function ShareReceiptButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();
  const { formatReceipt } = useReceiptFormats();

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('orders.receipt.share')}
      onPress={() =>
        system
          .shareText(formatReceipt(order))
          .catch(() => showToast(t('orders.receipt.shareFailed')))
      }
    />
  );
}
