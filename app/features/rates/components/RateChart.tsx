import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import type { RateHistoryPoint } from '@app/api';
import { Text } from '@app/components/Text';
import { useDateFormats } from '@app/i18n';
import { createStylesHook, radii, spacing, useTheme } from '@app/theme';
import { formatRupees } from '@app/utils/numberFormats';

import { getRateRange } from '../rateRange';
import { CHART_HEIGHT, createStepChart } from '../stepChart';

const MARKER_RADIUS = 5;

/** `points` holds one closing rate per day, oldest first. */
export function RateChart({
  points,
}: {
  points: RateHistoryPoint[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  const { colors } = useTheme();
  const styles = useStyles();

  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  if (!firstPoint || !lastPoint || points.length < 2) {
    return (
      <Text variant="callout" color="secondaryText">
        {t('rates.trend.tooShort')}
      </Text>
    );
  }

  const { linePath, areaPath, lastY } = createStepChart(points);
  const { lowInr, highInr } = getRateRange(points);
  const range = { low: formatRupees(lowInr), high: formatRupees(highInr) };
  const description = t('rates.trend.description', {
    ...range,
    firstRate: formatRupees(firstPoint.rateInr),
    firstDate: formatDate(firstPoint.date),
    lastRate: formatRupees(lastPoint.rateInr),
    lastDate: formatDate(lastPoint.date),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${points.length} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={areaPath} fill={colors.successContainer} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
        <View style={[styles.marker, { top: lastY - MARKER_RADIUS }]} />
      </View>
      <View style={styles.legend}>
        <Text variant="caption" color="secondaryText">
          {t('rates.trend.period', { dayCount: points.length })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('rates.trend.range', range)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  chart: { gap: spacing.sm },
  marker: {
    position: 'absolute',
    right: -MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
