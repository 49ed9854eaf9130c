import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@app/api';
import { Badge } from '@app/components/Badge';
import type { IconName } from '@app/components/Icon';
import type { Tone } from '@app/theme';

const STATUS_STYLES: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'info', icon: 'check' },
  completed: { tone: 'success', icon: 'check-all' },
  cancelled: { tone: 'error', icon: 'close' },
};

interface Props {
  status: OrderStatus;
  isOnBrand?: boolean;
}

export function StatusBadge({ status, isOnBrand }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`orders.statuses.${status}`)}
      isOnBrand={isOnBrand}
      {...STATUS_STYLES[status]}
    />
  );
}
