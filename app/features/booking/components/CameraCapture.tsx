import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Image, StatusBar, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@app/components/Banner';
import { IconButton, TextButton } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useIsForeground } from '@app/hooks/useIsForeground';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { useServices, type ViewfinderHandle } from '@app/services';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { MAX_PHOTO_COUNT } from '../draft';
import { addPhotos } from '../photoThunks';

const SHUTTER_SIZE = 76;

interface Props {
  onClose: () => void;
  onError: () => void;
}

/** Stays open for further photos, and closes itself when the draft has the maximum. */
export function CameraCapture({ onClose, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const { camera, haptics, photoFiles } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'ready' | 'busy' | 'failed'>('ready');
  const photos = useAppSelector(state => state.booking.photos);
  const lastPhoto = photos.at(-1);
  const isFull = photos.length >= MAX_PHOTO_COUNT;

  useEffect(() => {
    if (isFull) {
      onClose();
    }
  }, [isFull, onClose]);

  async function takePhoto(viewfinder: ViewfinderHandle): Promise<void> {
    setStatus('busy');
    haptics.playSelection();
    try {
      const uri = await viewfinder.capturePhoto();
      const { failureCount } = await dispatch(addPhotos([uri]));
      setStatus(failureCount > 0 ? 'failed' : 'ready');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="onBrand"
          label={t('common.close')}
          onPress={onClose}
        />
        <Text aria-live="polite" variant="bodyStrong" color="onBrand">
          {t('booking.photos.count', {
            photoCount: photos.length,
            maxCount: MAX_PHOTO_COUNT,
          })}
        </Text>
      </View>
      <camera.Viewfinder
        ref={viewfinderRef}
        isActive={isFocused && isForeground}
        onError={onError}
        style={styles.viewfinder}
      />
      <View style={styles.message}>
        {status === 'failed' ? (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t('booking.camera.captureFailed')}
          />
        ) : (
          <Text variant="callout" color="onBrand" align="center">
            {t('booking.camera.hint')}
          </Text>
        )}
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          {lastPhoto && (
            <Image
              aria-hidden
              source={{ uri: photoFiles.getPhotoUri(lastPhoto.fileName) }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
          )}
        </View>
        <Touchable
          aria-label={t('booking.camera.shutter')}
          aria-busy={status === 'busy'}
          disabled={status === 'busy'}
          onPress={() =>
            viewfinderRef.current && takePhoto(viewfinderRef.current)
          }
          style={[styles.shutter, status === 'busy' && styles.busyShutter]}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <View style={styles.side}>
          {lastPhoto && (
            <TextButton
              label={t('booking.camera.done')}
              icon="check"
              color="accent"
              onPress={onClose}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radii.large },
  message: { padding: spacing.lg },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xl,
  },
  side: { flex: 1, alignItems: 'center' },
  thumbnail: {
    width: sizes.button,
    height: sizes.button,
    borderWidth: spacing.xxs,
    borderColor: colors.onBrand,
    borderRadius: radii.small,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.onBrand,
    borderRadius: radii.full,
  },
  busyShutter: { padding: spacing.md },
  shutterDisc: {
    flex: 1,
    borderRadius: radii.full,
    backgroundColor: colors.onBrand,
  },
}));
