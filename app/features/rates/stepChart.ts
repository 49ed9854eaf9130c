import type { RateHistoryPoint } from '@app/api';

import { getRateRange } from './rateRange';

export const CHART_HEIGHT = 72;
const HIGH_Y = 8;
const LOW_Y = 58;

interface StepChart {
  linePath: string;
  areaPath: string;
  lastY: number;
}

/** Lays `points` out as steps that are 1 unit wide, in a box that is `CHART_HEIGHT` high. */
export function createStepChart(points: RateHistoryPoint[]): StepChart {
  const { lowInr, highInr } = getRateRange(points);
  const yValues = points.map(({ rateInr }) => {
    const fraction =
      highInr === lowInr ? 0.5 : (rateInr - lowInr) / (highInr - lowInr);
    return Math.round(LOW_Y - fraction * (LOW_Y - HIGH_Y));
  });
  const steps = yValues.map((y, index) => `V${y}H${index + 1}`).join('');
  const linePath = `M0 ${yValues[0]}${steps}`;

  return {
    linePath,
    areaPath: `${linePath}V${CHART_HEIGHT}H0Z`,
    lastY: yValues[yValues.length - 1] ?? LOW_Y,
  };
}
