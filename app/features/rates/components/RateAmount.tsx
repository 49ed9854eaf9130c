import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RateItem } from '@app/api';
import { Text } from '@app/components/Text';
import { formatRupees } from '@app/utils/numberFormats';

export function RateAmount({ rate }: { rate: RateItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="sectionTitle" align="right">
      {formatRupees(rate.rateInr)}{' '}
      <Text variant="caption" color="secondaryText">
        {t(`rates.units.${rate.unit}`)}
      </Text>
    </Text>
  );
}
