import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type RateItem, useListRatesQuery } from '@app/api';
import { formatAmount, formatRupees } from '@app/utils/numberFormats';

import { getRateRange } from '../rateRange';

function formatRange(rates: RateItem[]): string {
  const { lowInr, highInr } = getRateRange(rates);
  return lowInr === highInr
    ? formatRupees(lowInr)
    : `${formatRupees(lowInr)}–${formatAmount(highInr)}`;
}

/**
 * Returns a function that summarizes a category's rates: `₹10–14/kg`,
 * `per piece` if it has no kg rate, or undefined if it has no known rate.
 */
export function useRateRange(): (categoryId: string) => string | undefined {
  const { t } = useTranslation();
  const { rates } = useListRatesQuery(undefined, {
    selectFromResult: ({ data }) => ({ rates: data }),
  });

  return useCallback(
    categoryId => {
      const categoryRates = rates?.filter(
        rate => rate.categoryId === categoryId,
      );
      if (!categoryRates?.length) {
        return undefined;
      }
      const kgRates = categoryRates.filter(rate => rate.unit === 'kg');
      return kgRates.length > 0
        ? t('rates.rangePerKg', { range: formatRange(kgRates) })
        : t('rates.perPiece');
    },
    [rates, t],
  );
}
