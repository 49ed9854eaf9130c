import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from '@app/components/Icon';
import { sizes, type Tone, useTheme } from '@app/theme';

const GLYPH_SIZE = 56;

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconIllustration({
  icon,
  tone = 'success',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 180 180" style={StyleSheet.absoluteFill}>
        <Circle cx={90} cy={90} r={78} fill={colors[`${tone}Container`]} />
        <Circle cx={90} cy={90} r={52} fill={colors.surface} />
        <Path
          d="M150 22q2 14 16 16q-14 2-16 16q-2-14-16-16q14-2 16-16z"
          fill={colors.accent}
        />
        <Circle cx={24} cy={134} r={7} fill={colors.accent} />
        <Circle cx={12} cy={56} r={4} fill={colors[tone]} opacity={0.4} />
      </Svg>
      <View>
        <Icon name={icon} color={tone} size={GLYPH_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
