import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { Card } from '@app/components/Card';
import { Text } from '@app/components/Text';
import { useDateFormats } from '@app/i18n';
import { createStylesHook, spacing } from '@app/theme';
import { formatRupees } from '@app/utils/numberFormats';

import { isOpenStatus } from '../orderRules';
import { StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

export function OrderSummaryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useDateFormats();
  const styles = useStyles();
  const status = t(`orders.statuses.${order.status}`);

  return (
    <Card style={styles.card}>
      <View style={styles.topRow}>
        <View style={styles.slot}>
          <Text variant="sectionTitle">{formatDay(order.slotStart)}</Text>
          <Text color="secondaryText">
            {formatTimeRange(order.slotStart, order.slotEnd)}
          </Text>
        </View>
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={t('orders.detail.status', { status })}
        >
          <StatusBadge status={order.status} />
        </View>
      </View>
      {order.status === 'cancelled' ? (
        <Cancellation order={order} />
      ) : (
        <Amount order={order} />
      )}
      {isOpenStatus(order.status) && (
        <View style={styles.timeline}>
          <Timeline order={order} />
        </View>
      )}
    </Card>
  );
}

function Amount({
  order: { finalInr, quotedInr },
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation();
  const amountInr = finalInr ?? quotedInr;
  if (amountInr === null) {
    return (
      <Text variant="callout" color="secondaryText">
        {t('orders.detail.awaitingQuote')}
      </Text>
    );
  }
  const isFinal = finalInr !== null;
  return (
    <View>
      <Text variant="caption" color="secondaryText">
        {t(
          isFinal ? 'orders.detail.finalAmount' : 'orders.detail.quotedAmount',
        )}
      </Text>
      <Text variant="amount" color={isFinal ? 'success' : 'text'}>
        {formatRupees(amountInr)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {isFinal &&
          quotedInr !== null &&
          t('orders.detail.quoted', { amount: formatRupees(quotedInr) })}
        {!isFinal && t('rates.footnote')}
      </Text>
    </View>
  );
}

function Cancellation({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="bodyStrong">
        {t(
          order.cancelledBy === 'seller'
            ? 'orders.detail.cancelledBySeller'
            : 'orders.detail.cancelledByUs',
        )}
      </Text>
      {order.cancelReason ? (
        <Text color="secondaryText">
          {t('orders.detail.cancelReason', { reason: order.cancelReason })}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.md },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  slot: { flexShrink: 1 },
  timeline: {
    paddingTop: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
