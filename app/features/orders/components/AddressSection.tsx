import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAddressFormats } from '@app/features/addresses';
import { tileColors } from '@app/theme';

export function AddressSection({
  order: { address, notes },
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation();
  const { formatLabel, formatLine } = useAddressFormats();

  return (
    <ListSection header={t('orders.detail.address')} hasIconTiles>
      <ListRow
        title={formatLabel(address.label)}
        subtitle={[formatLine(address), address.landmark]
          .filter(Boolean)
          .join('\n')}
        leading={
          <IconTile icon="map-marker-outline" color={tileColors.amber} />
        }
      />
      {notes ? (
        <ListRow
          title={t('orders.detail.notes')}
          subtitle={notes}
          leading={
            <IconTile icon="note-text-outline" color={tileColors.slate} />
          }
        />
      ) : null}
    </ListSection>
  );
}
