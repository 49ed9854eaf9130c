import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '@app/api';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAddressFormats } from '@app/features/addresses';
import { useDateFormats } from '@app/i18n';
import { sizes, spacing } from '@app/theme';
import { formatRupees } from '@app/utils/numberFormats';

import { useCategoryNames } from '../hooks/useCategoryNames';
import { isOpenStatus } from '../orderRules';
import { Thumbnail } from './Thumbnail';

const MIN_TITLES_WIDTH = 96;

export const OrderListRow = memo(function OrderListRowContent({
  order,
}: {
  order: OrderRow;
}): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatDay, formatTimeRange } = useDateFormats();
  const { formatLabel } = useAddressFormats();
  const [firstCategoryName] = useCategoryNames(order.categoryIds);

  const otherCount = order.categoryIds.length - 1;
  const categorySummary =
    firstCategoryName && otherCount > 0
      ? `${firstCategoryName} +${otherCount}`
      : firstCategoryName;
  const details = isOpenStatus(order.status)
    ? [formatTimeRange(order.slotStart, order.slotEnd), categorySummary]
    : [categorySummary, formatLabel(order.addressLabel)];

  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.row}
      testID="order-row"
    >
      <Thumbnail url={order.thumbnailUrl} size={sizes.button} />
      {/* A wide amount wraps below the titles, so that it does not squeeze them. */}
      <View style={styles.texts}>
        <View
          style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}
        >
          <Text variant="bodyStrong">{formatDay(order.slotStart)}</Text>
          <Text variant="caption" color="secondaryText">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <RowAmount order={order} />
      </View>
      <Icon name="chevron-right" />
    </Touchable>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginLeft: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
