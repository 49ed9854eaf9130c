import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { RateItem } from '@app/api';
import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { Text } from '@app/components/Text';
import { useServerTime } from '@app/hooks/useServerTime';
import { useDateFormats, useLocalizedName } from '@app/i18n';
import { sizes, spacing } from '@app/theme';
import { formatRupees } from '@app/utils/numberFormats';

import { getRecentChangeInr } from '../rateChange';
import { RateAmount } from './RateAmount';
import { RateTrend } from './RateTrend';

const CHANGE_STYLES = {
  increase: { icon: 'arrow-up', color: 'success' },
  decrease: { icon: 'arrow-down', color: 'error' },
} as const;

interface Props {
  rate: RateItem;
  isExpanded: boolean;
  onPress: () => void;
}

export function RateRow({ rate, isExpanded, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { formatDate } = useDateFormats();
  const changeInr = useServerTime(nowMs => getRecentChangeInr(rate, nowMs));

  const direction = changeInr > 0 ? 'increase' : 'decrease';
  const { icon, color } = CHANGE_STYLES[direction];
  const changeAmount = formatRupees(Math.abs(changeInr));
  const updatedOn = t('rates.updatedOn', { date: formatDate(rate.updatedAt) });
  const labelParts = [
    getName(rate),
    t(`rates.spokenRate.${rate.unit}`, { amount: formatRupees(rate.rateInr) }),
    changeInr !== 0 && t(`rates.${direction}`, { amount: changeAmount }),
    updatedOn,
  ];

  return (
    <>
      <ListRow
        title={getName(rate)}
        subtitle={updatedOn}
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.row}
        value={
          <>
            <RateAmount rate={rate} />
            {changeInr !== 0 && (
              <View style={styles.change}>
                <Icon name={icon} color={color} size={sizes.smallIcon} />
                <Text variant="captionStrong" color={color}>
                  {changeAmount}
                </Text>
              </View>
            )}
          </>
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      />
      {/* The key reloads the history after a live change of the rate. */}
      {isExpanded && <RateTrend key={rate.updatedAt} rateItemId={rate.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
