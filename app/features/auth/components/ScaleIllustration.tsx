import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors, useTheme } from '@app/theme';

const { cardboard, cardboardLabel, cardboardTape, paper, paperShade, twine } =
  illustrationColors;

const NEWSPAPER_OFFSETS = [2, 0, 3, 1];
const COIN_OFFSETS = [1, 0, 2];

/** A pan that hangs from the beam at `x`. `children` are drawn from the middle of its rim. */
function Pan({
  x,
  children,
}: {
  x: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} 172)`}>
      <Path
        d="M-50 0L0-118L50 0"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
      {children}
      <Path
        d="M-54 0h108c-3 16-26 25-54 25s-51-9-54-25z"
        fill={colors.accent}
      />
    </G>
  );
}

function Scrap(): ReactElement {
  return (
    <>
      {NEWSPAPER_OFFSETS.map((offset, index) => (
        <Rect
          key={offset}
          x={offset - 33}
          y={index * 10 - 40}
          width={63}
          height={9}
          rx={3}
          fill={index % 2 === 0 ? paper : paperShade}
        />
      ))}
      <Rect x={-3} y={-40} width={6} height={40} fill={twine} />
      <Rect x={-16} y={-67} width={32} height={26} rx={2} fill={cardboard} />
      <Rect x={-3.5} y={-67} width={7} height={10} fill={cardboardTape} />
      <Rect x={-12} y={-48} width={8} height={3} fill={cardboardLabel} />
    </>
  );
}

function Coins(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {COIN_OFFSETS.map((offset, index) => (
        <Rect
          key={offset}
          x={offset - 36}
          y={index * 9 - 27}
          width={42}
          height={8}
          rx={4}
          fill={index % 2 === 0 ? cardboardTape : colors.accent}
        />
      ))}
      <Circle cx={11} cy={-24} r={24} fill={colors.accent} />
      <Circle cx={11} cy={-24} r={20} fill={paper} opacity={0.45} />
      <Path
        d="M4-34h15M4-28h15M7-34c10 0 10 12-3 12l11 10"
        fill="none"
        stroke={cardboardLabel}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

/** A balance with scrap in one pan and coins in the other. It fills its parent. */
export function ScaleIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 320 256"
      style={StyleSheet.absoluteFill}
    >
      <G fill={colors.brandHighlight}>
        <Circle cx={160} cy={128} r={128} opacity={0.5} />
        <Circle cx={160} cy={128} r={88} />
      </G>
      <Pan x={56}>
        <Scrap />
      </Pan>
      <Pan x={264}>
        <Coins />
      </Pan>
      <G fill={colors.accent}>
        <Rect x={155.5} y={26} width={9} height={194} rx={4.5} />
        <Rect x={48} y={48} width={224} height={8} rx={4} />
        <Circle cx={160} cy={52} r={13} />
        <Path d="M115 230c0-12 20-19 45-19s45 7 45 19z" />
      </G>
      <Circle cx={160} cy={52} r={5} fill={colors.brand} />
    </Svg>
  );
}
