import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Text } from '@app/components/Text';
import { useAppSelector } from '@app/redux';
import { formatRupees } from '@app/utils/numberFormats';

import { selectEstimateInr } from '../selectors';

export function Estimate(): ReactElement {
  const { t } = useTranslation();
  const estimateInr = useAppSelector(selectEstimateInr);
  if (estimateInr === null) {
    return (
      <Text variant="caption" color="secondaryText">
        {t('booking.estimate.absent')}
      </Text>
    );
  }
  return (
    <View accessible>
      <Text variant="headline">
        {t('booking.estimate.amount', { amount: formatRupees(estimateInr) })}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('booking.estimate.disclaimer')}
      </Text>
    </View>
  );
}
