import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@app/components/Card';
import { ErrorText } from '@app/components/ErrorText';
import { Icon, type IconName } from '@app/components/Icon';
import { SectionTitle } from '@app/components/SectionTitle';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAppSelector } from '@app/redux';
import { createStylesHook, radii, sizes, spacing, useTheme } from '@app/theme';

import { MAX_PHOTO_COUNT } from '../draft';
import { useGalleryPicker } from '../hooks/useGalleryPicker';
import { TILE_GAP, useTileSize } from '../hooks/useTileSize';
import { selectPhotoCount } from '../selectors';
import { PhotoTile } from './PhotoTile';
import type { SectionProps } from './sectionProps';

interface SourceTileProps {
  icon: IconName;
  label: string;
  size: number;
  onPress: () => void;
}

function SourceTile({
  icon,
  label,
  size,
  onPress,
}: SourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, styles.source, { width: size, minHeight: size }]}
    >
      <Icon name={icon} color="success" size={sizes.largeIcon} />
      <Text variant="captionStrong" color="success" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotosSection({ isValidated }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const size = useTileSize();
  const pickFromGallery = useGalleryPicker();
  const photos = useAppSelector(state => state.booking.photos);
  const compressionIds = useAppSelector(state => state.uploads.compressionIds);
  const failures = useAppSelector(state => state.uploads.failures);
  const photoCount = useAppSelector(selectPhotoCount);

  return (
    <>
      <SectionTitle
        title={t('booking.photos.title')}
        trailing={
          <Text variant="callout" color="secondaryText" style={styles.count}>
            {t('booking.photos.count', {
              photoCount,
              maxCount: MAX_PHOTO_COUNT,
            })}
          </Text>
        }
      />
      <Card style={styles.card}>
        <View style={styles.tiles}>
          {photos.map(({ fileName, photoId }, index) => (
            <PhotoTile
              key={fileName}
              fileName={fileName}
              photoNumber={index + 1}
              isUploaded={photoId !== null}
              size={size}
            />
          ))}
          {compressionIds.map(id => (
            <View key={id} style={[styles.tile, { width: size, height: size }]}>
              <ActivityIndicator
                aria-label={t('booking.photos.preparing')}
                color={colors.primary}
              />
            </View>
          ))}
          {photoCount < MAX_PHOTO_COUNT && (
            <View style={styles.sources}>
              <SourceTile
                icon="camera-outline"
                label={t('booking.photos.camera')}
                size={size}
                onPress={() => navigation.navigate('Camera')}
              />
              <SourceTile
                icon="image-outline"
                label={t('booking.photos.gallery')}
                size={size}
                onPress={pickFromGallery}
              />
            </View>
          )}
        </View>
        {photos.map(({ fileName }, index) => {
          const failure = failures[fileName];
          return (
            failure && (
              <ErrorText
                key={fileName}
                message={t(`booking.photos.failures.${failure}`, {
                  photoNumber: index + 1,
                })}
              />
            )
          );
        })}
        {photoCount === 0 &&
          (isValidated ? (
            <ErrorText message={t('booking.photos.required')} />
          ) : (
            <Text variant="caption" color="secondaryText">
              {t('booking.photos.hint')}
            </Text>
          ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  count: { paddingRight: spacing.xs },
  card: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  sources: { flexGrow: 1, flexDirection: 'row', gap: TILE_GAP },
  source: { flexGrow: 1, backgroundColor: colors.successContainer },
}));
