import { launchImageLibrary } from 'react-native-image-picker';

import { gallery } from './gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const URIS = [
  'file:///cache/1.jpg',
  'content://media/2',
  'file:///cache/3.jpg',
];

beforeEach(() => {
  launchImageLibrary
    .mockReset()
    .mockResolvedValue({ assets: URIS.map(uri => ({ uri })) });
});

test('resolves to the picked URIs', async () => {
  expect(await gallery.pickPhotos(5)).toEqual(URIS);
});

test('requests unconverted photos up to selectionLimit', async () => {
  await gallery.pickPhotos(4);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 4,
    assetRepresentationMode: 'current',
  });
});

test('enforces selectionLimit when the picker ignores it', async () => {
  expect(await gallery.pickPhotos(2)).toEqual(URIS.slice(0, 2));
});

test('does not open the picker for a selectionLimit of 0', async () => {
  await gallery.pickPhotos(0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('resolves to no URIs when the picker is dismissed', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await gallery.pickPhotos(5)).toEqual([]);
});

test('rejects when the picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(gallery.pickPhotos(5)).rejects.toThrow('Unsupported file type');
});
