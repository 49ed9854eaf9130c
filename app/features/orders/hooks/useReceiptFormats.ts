import { useTranslation } from 'react-i18next';

import type { Order, ReceiptLine } from '@app/api';
import { useDateFormats, useLocalizedName } from '@app/i18n';
import { formatQuantity, formatRupees } from '@app/utils/numberFormats';

interface ReceiptFormats {
  /** `22 kg × ₹14` */
  formatCalculation: (line: ReceiptLine) => string;
  /** The whole receipt as plain text, for sharing. */
  formatReceipt: (order: Order) => { title: string; message: string };
}

export function useReceiptFormats(): ReceiptFormats {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { formatWithTemplate } = useDateFormats();

  function formatCalculation({ unit, quantity, rateInr }: ReceiptLine): string {
    const measure =
      unit === 'kg'
        ? t('common.weight', { weight: formatQuantity(quantity) })
        : t('orders.receipt.pieceCount', { count: quantity });
    return `${measure} × ${formatRupees(rateInr)}`;
  }

  function formatReceipt(order: Order): { title: string; message: string } {
    const { reference, receiptLines, finalInr, quotedInr, paymentMethod } =
      order;
    const title = t('orders.receipt.shareTitle', { reference });
    const completedAt =
      order.events.find(({ type }) => type === 'completed')?.occurredAt ??
      order.slotStart;
    const paragraphs = [
      // The text outlives the day on which it is shared, so the date is never "Today".
      [title, formatWithTemplate(completedAt, 'D MMMM YYYY')],
      receiptLines.map(
        line =>
          `${getName(line)}: ${formatCalculation(line)} = ${formatRupees(line.amountInr)}`,
      ),
      [
        finalInr !== null &&
          `${t('orders.receipt.total')}: ${formatRupees(finalInr)}`,
        quotedInr !== null &&
          t('orders.detail.quoted', { amount: formatRupees(quotedInr) }),
        paymentMethod && t(`orders.receipt.paidBy.${paymentMethod}`),
      ],
    ];
    const message = paragraphs
      .map(lines => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n');
    return { title, message };
  }

  return { formatCalculation, formatReceipt };
}
