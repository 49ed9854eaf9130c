import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFileService } from '@app/services/types';

import { compressPhoto } from './compressPhoto';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

/** On iOS, `/var` is a symbolic link to `/private/var`, and libraries report either. */
function normalizeUri(uri: string): string {
  return uri.replace('file:///private/', 'file:///');
}

/** The camera and the picker write to the cache directory on Android, and to `tmp` on iOS. */
function isTemporaryFile(uri: string): boolean {
  const { parentDirectory: appDirectory } = Paths.document;
  const directories = [Paths.cache, new Directory(appDirectory, 'tmp')];
  return directories.some(directory =>
    normalizeUri(uri).startsWith(normalizeUri(directory.uri)),
  );
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const photoFiles: PhotoFileService = {
  async saveCompressedPhoto(sourceUri) {
    try {
      const file = await compressPhoto(sourceUri);
      const directory = getPhotoDirectory();
      directory.create({ idempotent: true });
      await file.move(directory);
      return file.name;
    } finally {
      // An original holds EXIF metadata, so it is deleted after a failure too.
      if (isTemporaryFile(sourceUri)) {
        deleteIfExists(new File(sourceUri));
      }
    }
  },

  getPhotoUri: fileName => getPhotoFile(fileName).uri,

  hasPhoto: fileName => getPhotoFile(fileName).exists,

  createUploadBody(fileName) {
    const body = new FormData();
    body.append('photo', {
      uri: getPhotoFile(fileName).uri,
      name: fileName,
      type: 'image/jpeg',
    });
    return body;
  },

  deletePhoto: fileName => deleteIfExists(getPhotoFile(fileName)),

  deleteAllPhotos: () => deleteIfExists(getPhotoDirectory()),
};
