import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { sizes } from '@app/theme';

const GLYPH_SCALE = 0.6;
const RADIUS_SCALE = 0.27;

interface Props {
  icon: IconName;
  /** One of `tileColors`, or a category's color. */
  color: string;
  /** Replaces `icon` once it has loaded. */
  imageUrl?: string | null;
  size?: 'smallTile' | 'largeTile';
}

export function IconTile({
  icon,
  color,
  imageUrl,
  size = 'smallTile',
}: Props): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const length = sizes[size];
  const glyphSize = Math.round(length * GLYPH_SCALE);
  const isImageVisible = Boolean(imageUrl) && loadedUrl === imageUrl;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: length,
          height: length,
          borderRadius: length * RADIUS_SCALE,
          backgroundColor: color,
        },
      ]}
    >
      {!isImageVisible && <Icon name={icon} color="onBrand" size={glyphSize} />}
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl }}
          onLoad={() => setLoadedUrl(imageUrl)}
          resizeMode="contain"
          style={[styles.image, { width: glyphSize, height: glyphSize }]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});
