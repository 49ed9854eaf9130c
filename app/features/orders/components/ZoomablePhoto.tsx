import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { OrderPhoto } from '@app/api';
import { Banner } from '@app/components/Banner';
import { IconButton } from '@app/components/Button';
import { createStylesHook, spacing, useTheme } from '@app/theme';

import { useZoom } from '../hooks/useZoom';
import { fitSize } from '../zoomGeometry';

interface Props {
  photo: OrderPhoto;
  label: string;
  onSwipe: (step: number) => void;
  /** Refetches the photo's signed URL, which may have expired. */
  onRetry: () => void;
}

export function ZoomablePhoto({
  photo,
  label,
  onSwipe,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const content = fitSize(photo, viewport);
  const { gesture, contentStyle, toggleZoom } = useZoom({
    content,
    viewport,
    onSwipe,
  });
  const hasFailed = failedUrl === photo.url;

  function reloadPhoto(): void {
    setFailedUrl(undefined);
    onRetry();
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.viewport}
          testID="photo-viewport"
        >
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            style={[content, contentStyle]}
          >
            {/* The cached thumbnail is visible until the full photo has loaded. */}
            <Image
              source={{ uri: photo.thumbnailUrl }}
              style={StyleSheet.absoluteFill}
            />
            {!hasFailed && (
              <Image
                source={{ uri: photo.url }}
                onLoad={() => setLoadedUrl(photo.url)}
                onError={() => setFailedUrl(photo.url)}
                // Android would otherwise decode it at the unzoomed size.
                resizeMethod="scale"
                style={StyleSheet.absoluteFill}
                testID="full-photo"
              />
            )}
          </Animated.View>
          {!hasFailed && loadedUrl !== photo.url && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.onBrand}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        color="onBrand"
        label={t('orders.photos.zoom')}
        onPress={toggleZoom}
        style={styles.zoom}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <Banner
            tone="warning"
            icon="image-off-outline"
            message={t('orders.photos.loadFailed')}
            action={{ label: t('common.retry'), onPress: reloadPhoto }}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  zoom: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.scrim,
  },
  failure: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
  },
}));
