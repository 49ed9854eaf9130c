import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '@app/api';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { StatusBadge, useCategoryNames } from '@app/features/orders';
import { useServerTime } from '@app/hooks/useServerTime';
import { useDateFormats } from '@app/i18n';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';
import { formatRupees } from '@app/utils/numberFormats';

import { hasSlotEnded } from '../findNextPickup';

export function NextPickupCard({ order }: { order: OrderRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSlot } = useDateFormats();
  const styles = useStyles();
  const categoryNames = useCategoryNames(order.categoryIds);
  const isOverdue = useServerTime(nowMs => hasSlotEnded(order, nowMs));

  const details = [
    categoryNames.join(', '),
    order.quotedInr === null
      ? t('home.pickup.awaitingQuote')
      : t('home.pickup.quoted', { amount: formatRupees(order.quotedInr) }),
  ];

  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.card}
    >
      <View style={styles.truck}>
        <Icon name="truck-fast" color="brandHighlight" size={sizes.largeTile} />
      </View>
      <View style={styles.topRow}>
        <Text variant="callout" color="onBrandSecondary">
          {t(isOverdue ? 'home.pickup.overdue' : 'home.pickup.next')}
        </Text>
        <StatusBadge isOnBrand status={order.status} />
      </View>
      <Text variant="headline" color="onBrand">
        {formatSlot(order)}
      </Text>
      <Text variant="callout" color="onBrandSecondary" style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.brand,
  },
  truck: { position: 'absolute', right: spacing.lg, bottom: spacing.xs },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  details: { marginRight: sizes.largeTile + spacing.sm },
}));
