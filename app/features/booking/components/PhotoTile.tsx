import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { useServices } from '@app/services';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { photoRemoved } from '../slice';
import { UploadOverlay } from './UploadOverlay';

interface Props {
  fileName: string;
  /** Counts from 1. */
  photoNumber: number;
  isUploaded: boolean;
  size: number;
}

export function PhotoTile({
  fileName,
  photoNumber,
  isUploaded,
  size,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { photoFiles } = useServices();
  const isFileMissing = useAppSelector(
    state => state.uploads.failures[fileName] === 'missing',
  );
  return (
    <View style={{ width: size, height: size }}>
      <View style={styles.frame}>
        {!isFileMissing && (
          <View
            accessible={isUploaded}
            aria-hidden={!isUploaded}
            role="img"
            aria-label={t('booking.photos.uploaded', { photoNumber })}
            style={styles.image}
          >
            <Icon name="image-outline" size={sizes.largeIcon} />
            <Image
              aria-hidden
              source={{ uri: photoFiles.getPhotoUri(fileName) }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        {!isUploaded && (
          <UploadOverlay fileName={fileName} photoNumber={photoNumber} />
        )}
      </View>
      <Touchable
        aria-label={t('booking.photos.remove', { photoNumber })}
        onPress={() => dispatch(photoRemoved(fileName))}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" color="surface" size={sizes.smallIcon} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.separator,
  },
  image: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // It overhangs the corner, to leave the middle of the tile to Retry.
  removeButton: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  removeBadge: {
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
