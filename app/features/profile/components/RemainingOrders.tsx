import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '@app/api';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useDateFormats } from '@app/i18n';
import { tileColors } from '@app/theme';

import { CallSupportRow } from './CallSupportRow';

/** The orders that were past their change deadline when deletion was requested. */
export function RemainingOrders({
  orders,
}: {
  orders: OrderRow[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatSlot } = useDateFormats();
  return (
    <ListSection
      header={t('profile.pending.ordersHeader')}
      footer={t('profile.pending.ordersFooter')}
      hasIconTiles
    >
      {orders.map(order => (
        <ListRow
          key={order.id}
          title={formatSlot(order)}
          subtitle={order.reference}
          leading={<IconTile icon="truck-outline" color={tileColors.green} />}
        />
      ))}
      <CallSupportRow />
    </ListSection>
  );
}
