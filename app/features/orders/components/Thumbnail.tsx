import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { createStylesHook, radii } from '@app/theme';

interface Props {
  url: string | null;
  size: number;
}

/** Decorative. The icon behind the image shows while it loads, and when it is unavailable offline. */
export function Thumbnail({ url, size }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="image-outline" />
      {/* The key keeps a recycled list row from showing its previous photo. */}
      {url ? (
        <Image
          key={url}
          source={{ uri: url }}
          style={StyleSheet.absoluteFill}
          testID="thumbnail"
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.separator,
  },
}));
