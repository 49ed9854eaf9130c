import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useGetSummaryQuery } from '@app/api';
import { Card } from '@app/components/Card';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { spacing, tileColors } from '@app/theme';
import { formatQuantity, formatRupees } from '@app/utils/numberFormats';

const MIN_TILE_WIDTH = '45%';

/** Renders nothing before the first completed order. */
export function SummaryTiles(): ReactElement | null {
  const { t } = useTranslation();
  const { data: summary } = useGetSummaryQuery();
  if (!summary?.completedOrderCount) {
    return null;
  }
  return (
    <View style={styles.tiles}>
      <SummaryTile
        icon="currency-inr"
        color={tileColors.green}
        label={t('orders.list.earned')}
        value={formatRupees(summary.totalEarningsInr)}
      />
      <SummaryTile
        icon="recycle"
        color={tileColors.teal}
        label={t('orders.list.sold')}
        value={t('common.weight', {
          weight: formatQuantity(summary.soldWeightKg),
        })}
      />
    </View>
  );
}

interface TileProps {
  icon: IconName;
  color: string;
  label: string;
  value: string;
}

function SummaryTile({ icon, color, label, value }: TileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.tile}
    >
      <View style={styles.figure}>
        <IconTile icon={icon} color={color} />
        <Text variant="sectionTitle">{value}</Text>
      </View>
      <Text variant="callout" color="secondaryText">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    gap: spacing.sm,
    padding: spacing.md,
  },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
