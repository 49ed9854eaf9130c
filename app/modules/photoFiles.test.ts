import { Directory, Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

const ANDROID_ROOT = 'file:///data/user/0/com.tarazu.app';
const IOS_ROOT = 'file:///var/mobile/Containers/Data/Application/A1';
const CAMERA_URI = `${ANDROID_ROOT}/cache/VisionCamera_1.jpg`;

/** Maps a URI to `{ width, height, format, bytesPerPixel, size }`. */
const mockFiles = new Map();
const mockDirectories = new Set();
const mockUnreleasedObjects = new Set();

jest.mock('expo-file-system', () => {
  class MockDirectory {
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}${name}/` : `${parent}/`;
    }
    get parentDirectory() {
      return new MockDirectory(this.uri.replace(/\/[^/]+\/$/, ''));
    }
    get exists() {
      return mockDirectories.has(this.uri);
    }
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error('Directory exists');
      mockDirectories.add(this.uri);
    }
    delete() {
      if (!mockDirectories.delete(this.uri)) throw new Error('No directory');
      [...mockFiles.keys()]
        .filter(uri => uri.startsWith(this.uri))
        .forEach(uri => mockFiles.delete(uri));
    }
  }
  class MockFile {
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}${name}` : parent;
    }
    get name() {
      return this.uri.split('/').pop();
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri).size;
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error('No file');
    }
    async move(directory) {
      if (!directory.exists) throw new Error('No destination');
      const destinationUri = `${directory.uri}${this.name}`;
      mockFiles.set(destinationUri, mockFiles.get(this.uri));
      this.delete();
      this.uri = destinationUri;
    }
  }
  return { Directory: MockDirectory, File: MockFile, Paths: {} };
});

jest.mock('expo-image-manipulator', () => {
  const fileSystem = require('expo-file-system');
  let fileCount = 0;

  function createSharedObject(members) {
    const object = {
      ...members,
      release: () => mockUnreleasedObjects.delete(object),
    };
    mockUnreleasedObjects.add(object);
    return object;
  }

  function createImage({ width, height, bytesPerPixel }) {
    return createSharedObject({
      width,
      height,
      async saveAsync({ format, compress }) {
        fileCount += 1;
        const uri = `${fileSystem.Paths.cache.uri}ImageManipulator/${fileCount}.jpg`;
        const size = width * height * bytesPerPixel * compress;
        mockFiles.set(uri, { width, height, format, size });
        return { uri, width, height };
      },
    });
  }

  function manipulate(uri) {
    let image = mockFiles.get(uri);
    return createSharedObject({
      resize({ width, height }) {
        const scale = width ? width / image.width : height / image.height;
        image = {
          ...image,
          width: image.width * scale,
          height: image.height * scale,
        };
        return this;
      },
      async renderAsync() {
        if (image.format === 'corrupt')
          throw new Error('Could not load the image');
        return createImage(image);
      },
    });
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

function savePhoto(uri = CAMERA_URI, image = {}) {
  mockFiles.set(uri, {
    width: 4000,
    height: 3000,
    format: 'jpeg',
    bytesPerPixel: 0.3,
    ...image,
  });
  return photoFiles.saveCompressedPhoto(uri);
}

function readPhoto(fileName) {
  return mockFiles.get(photoFiles.getPhotoUri(fileName));
}

beforeEach(() => {
  mockFiles.clear();
  mockDirectories.clear();
  mockUnreleasedObjects.clear();
  Paths.cache = new Directory(`${ANDROID_ROOT}/cache`);
  Paths.document = new Directory(`${ANDROID_ROOT}/files`);
});

describe('compression', () => {
  test.each([
    [
      { width: 4000, height: 3000 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('stores %j as %j', async (source, expected) => {
    expect(readPhoto(await savePhoto(CAMERA_URI, source))).toMatchObject(
      expected,
    );
  });

  test('lowers the quality until the file fits 1 MB', async () => {
    const fileName = await savePhoto(CAMERA_URI, { bytesPerPixel: 1 });

    expect(readPhoto(fileName).size).toBe(960_000);
  });

  test('re-encodes a small HEIC file named .jpg', async () => {
    const fileName = await savePhoto(CAMERA_URI, {
      width: 800,
      height: 600,
      format: 'heic',
    });

    expect(readPhoto(fileName).format).toBe('jpeg');
  });

  test('stores a content:// source as a file in app storage', async () => {
    const fileName = await savePhoto('content://media/picker/0/1');

    expect(photoFiles.getPhotoUri(fileName)).toBe(
      `${ANDROID_ROOT}/files/draft-photos/${fileName}`,
    );
    expect(photoFiles.hasPhoto(fileName)).toBe(true);
  });

  test('releases every native bitmap', async () => {
    await savePhoto();

    expect(mockUnreleasedObjects.size).toBe(0);
  });
});

describe('source files', () => {
  test('leaves neither the camera original nor an oversized attempt', async () => {
    const fileName = await savePhoto(CAMERA_URI, { bytesPerPixel: 1 });

    expect([...mockFiles.keys()]).toEqual([photoFiles.getPhotoUri(fileName)]);
  });

  test('deletes a temporary file that cannot be decoded', async () => {
    await expect(savePhoto(CAMERA_URI, { format: 'corrupt' })).rejects.toThrow(
      'Could not load',
    );

    expect(mockFiles.size).toBe(0);
  });

  test.each([
    `${IOS_ROOT}/tmp/picked.jpg`,
    `${IOS_ROOT.replace('/var/', '/private/var/')}/tmp/captured.jpg`,
  ])('deletes the iOS temporary file %s', async uri => {
    Paths.cache = new Directory(`${IOS_ROOT}/Library/Caches`);
    Paths.document = new Directory(`${IOS_ROOT}/Documents`);

    await savePhoto(uri);

    expect(mockFiles.has(uri)).toBe(false);
  });

  test.each([
    'content://media/external/images/media/42',
    'file:///storage/emulated/0/DCIM/Camera/IMG_1.jpg',
    'file:///storage/emulated/0/cache/IMG_1.jpg',
  ])("keeps the user's own file %s", async uri => {
    await savePhoto(uri);

    expect(mockFiles.has(uri)).toBe(true);
  });
});

describe('stored photos', () => {
  test('creates a multipart part with uri, name and type', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    const fileName = await savePhoto();

    photoFiles.createUploadBody(fileName);

    expect(append).toHaveBeenCalledWith('photo', {
      uri: photoFiles.getPhotoUri(fileName),
      name: fileName,
      type: 'image/jpeg',
    });
  });

  test('deletePhoto deletes only the named photo', async () => {
    const fileNames = [await savePhoto(), await savePhoto()];

    photoFiles.deletePhoto(fileNames[0]);

    expect(fileNames.map(photoFiles.hasPhoto)).toEqual([false, true]);
  });

  test('deleteAllPhotos deletes every photo', async () => {
    await savePhoto();
    await savePhoto();

    photoFiles.deleteAllPhotos();

    expect(mockFiles.size).toBe(0);
  });

  test('deletePhoto ignores a missing photo', () => {
    expect(() => photoFiles.deletePhoto('missing.jpg')).not.toThrow();
  });

  test('deleteAllPhotos ignores a missing directory', () => {
    expect(() => photoFiles.deleteAllPhotos()).not.toThrow();
  });
});
