import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '@app/api';
import { ListRow } from '@app/components/ListRow';
import { Text } from '@app/components/Text';
import { useAddressFormats } from '@app/features/addresses';
import { useDateFormats } from '@app/i18n';
import { sizes, spacing } from '@app/theme';
import { formatRupees } from '@app/utils/numberFormats';

import { useCategoryNames } from '../hooks/useCategoryNames';
import { isOpenStatus } from '../orderRules';
import { Thumbnail } from './Thumbnail';

export const OrderListRow = memo(function OrderListRowContent({
  order,
}: {
  order: OrderRow;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDay, formatTimeRange } = useDateFormats();
  const { formatLabel } = useAddressFormats();
  const [firstName] = useCategoryNames(order.categoryIds);

  const otherCount = order.categoryIds.length - 1;
  const scrap =
    firstName && otherCount > 0 ? `${firstName} +${otherCount}` : firstName;
  const details = isOpenStatus(order.status)
    ? [formatTimeRange(order.slotStart, order.slotEnd), scrap]
    : [scrap, formatLabel(order.addressLabel)];

  return (
    <ListRow
      title={formatDay(order.slotStart)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Thumbnail url={order.thumbnailUrl} size={sizes.button} />}
      trailing={<RowAmount order={order} />}
      hasChevron
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.row}
      testID="order-row"
    />
  );
});

function RowAmount({ order }: { order: OrderRow }): ReactElement | null {
  const { t } = useTranslation();
  const isCompleted = order.status === 'completed';
  const amountInr = isCompleted ? order.finalInr : order.quotedInr;
  if (amountInr === null || order.status === 'cancelled') {
    return null;
  }
  return (
    <View style={styles.amount}>
      <Text variant="bodyStrong" align="right">
        {formatRupees(amountInr)}
      </Text>
      <Text variant="caption" color="secondaryText" align="right">
        {t(isCompleted ? 'orders.list.final' : 'orders.list.quoted')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  amount: { maxWidth: '40%', marginRight: -spacing.sm },
});
