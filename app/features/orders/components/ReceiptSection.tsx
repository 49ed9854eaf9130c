import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Text } from '@app/components/Text';
import { useLocalizedName } from '@app/i18n';
import { formatRupees } from '@app/utils/numberFormats';

import { useReceiptFormats } from '../hooks/useReceiptFormats';

export function ReceiptSection({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { formatCalculation } = useReceiptFormats();
  const { receiptLines, finalInr, paymentMethod } = order;
  if (finalInr === null) {
    return null;
  }

  return (
    <ListSection
      header={t(
        receiptLines.length > 0
          ? 'orders.receipt.title'
          : 'orders.receipt.totalOnlyTitle',
      )}
    >
      {receiptLines.map((line, index) => (
        <ListRow
          key={index}
          title={getName(line)}
          subtitle={formatCalculation(line)}
          value={
            <Text variant="bodyStrong">{formatRupees(line.amountInr)}</Text>
          }
          testID="receipt-line"
        />
      ))}
      <ListRow
        title={t('orders.receipt.total')}
        subtitle={
          paymentMethod
            ? t(`orders.receipt.paidBy.${paymentMethod}`)
            : undefined
        }
        value={<Text variant="sectionTitle">{formatRupees(finalInr)}</Text>}
        testID="receipt-total"
      />
    </ListSection>
  );
}
