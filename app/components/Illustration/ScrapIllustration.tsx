import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { illustrationColors, sizes, useTheme } from '@app/theme';

const { cardboard, cardboardLabel, cardboardTape, paper, paperShade, twine } =
  illustrationColors;

const NEWSPAPER_OFFSETS = [3, 0, 4, 1];

function Box({
  x,
  y,
  size,
}: {
  x: number;
  y: number;
  size: number;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 56})`}>
      <Rect width={56} height={46} rx={4} fill={cardboard} />
      <Rect x={22} width={12} height={17} fill={cardboardTape} />
      <Rect x={7} y={34} width={14} height={5} rx={2.5} fill={cardboardLabel} />
    </G>
  );
}

/** A bundle of newspapers beside two boxes. */
export function ScrapIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={sizes.illustration}
      height={sizes.illustration}
      viewBox="0 0 180 180"
    >
      <Circle cx={90} cy={90} r={90} fill={colors.successContainer} />
      {NEWSPAPER_OFFSETS.map((offset, index) => (
        <Rect
          key={offset}
          x={19 + offset}
          y={90 + index * 11}
          width={68}
          height={10}
          rx={4}
          fill={index % 2 === 0 ? paper : paperShade}
        />
      ))}
      <Rect x={52} y={89} width={6} height={44} fill={twine} />
      <Box x={95} y={87} size={56} />
      <Box x={104} y={55} size={38} />
      <Rect
        x={12}
        y={133}
        width={156}
        height={5}
        rx={2.5}
        fill={colors.primary}
      />
    </Svg>
  );
}
