import type { PhotoFileService } from '@app/services/types';

import { compressImage } from './compressImage';

export const PHOTO_CACHE_NAME = 'preview-photos';

/** Keeps photos in Cache Storage, with a copy in memory for the synchronous methods. */
export async function createPhotoFiles(): Promise<PhotoFileService> {
  const cache = await caches.open(PHOTO_CACHE_NAME);
  const photos = new Map<string, { jpeg: Blob; uri: string }>();

  function addPhoto(fileName: string, jpeg: Blob): void {
    photos.set(fileName, { jpeg, uri: URL.createObjectURL(jpeg) });
  }

  function deletePhoto(fileName: string): void {
    photos.delete(fileName);
    cache.delete(`/${fileName}`);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      addPhoto(new URL(request.url).pathname.slice(1), await response.blob());
    }
  }

  return {
    async saveCompressedPhoto(sourceUri) {
      const fileName = `${crypto.randomUUID()}.jpg`;
      const jpeg = await compressImage(sourceUri);
      await cache.put(`/${fileName}`, new Response(jpeg));
      addPhoto(fileName, jpeg);
      return fileName;
    },
    getPhotoUri: fileName => photos.get(fileName)?.uri ?? '',
    hasPhoto: fileName => photos.has(fileName),
    createUploadBody(fileName) {
      const photo = photos.get(fileName);
      if (!photo) {
        throw new Error(`No stored photo has fileName=${fileName}.`);
      }
      const body = new FormData();
      body.append('photo', photo.jpeg, fileName);
      return body;
    },
    deletePhoto,
    deleteAllPhotos: () => [...photos.keys()].forEach(deletePhoto),
  };
}
