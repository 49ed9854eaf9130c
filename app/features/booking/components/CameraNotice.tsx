import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { spacing } from '@app/theme';

import { useGalleryPicker } from '../hooks/useGalleryPicker';

interface Props {
  reason: 'permission' | 'blocked' | 'unavailable';
  onRecover: () => void;
  onClose: () => void;
}

/** Explains why there is no viewfinder, and offers the gallery instead. */
export function CameraNotice({
  reason,
  onRecover,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const pickFromGallery = useGalleryPicker();

  async function pickPhotosAndClose(): Promise<void> {
    if (await pickFromGallery()) {
      onClose();
    }
  }

  return (
    <ScreenLayout
      footer={
        <>
          <Button
            label={t(`booking.camera.${reason}.action`)}
            onPress={onRecover}
          />
          <Button
            variant="tonal"
            icon="image-outline"
            label={t('booking.camera.useGallery')}
            onPress={pickPhotosAndClose}
          />
        </>
      }
    >
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
      <EmptyState
        illustration={
          reason === 'permission' ? (
            <IconIllustration icon="camera-outline" />
          ) : (
            <IconIllustration icon="camera-off-outline" tone="warning" />
          )
        }
        title={t(`booking.camera.${reason}.title`)}
        message={t(`booking.camera.${reason}.message`)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  close: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    marginLeft: -spacing.md,
  },
});
