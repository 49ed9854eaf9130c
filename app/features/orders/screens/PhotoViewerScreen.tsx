import { type ReactElement, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetOrderQuery } from '@app/api';
import { IconButton } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { ScreenProps } from '@app/navigation/routes';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { Thumbnail } from '../components/Thumbnail';
import { ZoomablePhoto } from '../components/ZoomablePhoto';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const { data: order, refetch } = useGetOrderQuery(route.params.orderId);
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);

  const photos = order?.photos ?? [];
  const photo = photos[photoIndex];
  const formatPosition = (index: number) =>
    t('orders.photos.position', { number: index + 1, total: photos.length });

  function showAdjacentPhoto(step: number): void {
    if (photos[photoIndex + step]) {
      setPhotoIndex(photoIndex + step);
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          color="onBrand"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        {photo && (
          <Text
            role="heading"
            variant="button"
            color="onBrand"
            style={styles.title}
          >
            {formatPosition(photoIndex)}
          </Text>
        )}
      </View>
      {photo && (
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          label={formatPosition(photoIndex)}
          onSwipe={showAdjacentPhoto}
          onRetry={refetch}
        />
      )}
      {photos.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {photos.map(({ id, thumbnailUrl }, index) => (
            <Touchable
              key={id}
              role="tab"
              aria-label={formatPosition(index)}
              aria-selected={index === photoIndex}
              onPress={() => setPhotoIndex(index)}
              style={[
                styles.thumbnail,
                index === photoIndex && styles.selected,
              ]}
            >
              <Thumbnail url={thumbnailUrl} size={sizes.touchTarget} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  title: { flex: 1 },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  thumbnail: {
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderColor: colors.mediaBackground,
    borderRadius: radii.medium,
  },
  selected: { borderColor: colors.accent },
}));
