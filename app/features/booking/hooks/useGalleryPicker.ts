import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@app/components/Toast';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { useServices } from '@app/services';

import { addPhotos } from '../photoThunks';
import { selectRemainingPhotoCount } from '../selectors';

/** Returns a function that adds gallery photos to the draft, and resolves to whether any were picked. */
export function useGalleryPicker(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { gallery } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const remainingCount = useAppSelector(selectRemainingPhotoCount);
  const isOpenRef = useRef(false);

  async function addPickedPhotos(uris: string[]): Promise<void> {
    const { failureCount } = await dispatch(addPhotos(uris));
    if (failureCount > 0) {
      showToast(t('booking.photos.saveFailed', { count: failureCount }));
    }
  }

  return async function pickFromGallery() {
    if (isOpenRef.current) {
      return false;
    }
    isOpenRef.current = true;
    try {
      const uris = await gallery.pickPhotos(remainingCount);
      addPickedPhotos(uris);
      return uris.length > 0;
    } catch {
      showToast(t('booking.photos.galleryFailed'));
      return false;
    } finally {
      isOpenRef.current = false;
    }
  };
}
