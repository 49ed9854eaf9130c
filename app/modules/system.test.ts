import { Linking, Share } from 'react-native';
import { shareAsync } from 'expo-sharing';
import BootSplash from 'react-native-bootsplash';

import { system } from './system';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Maps a URI to the file's content. */
const mockFiles = new Map();

jest.mock('expo-file-system', () => {
  class MockEntry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return [...mockFiles.keys()].some(uri => uri.startsWith(this.uri));
    }
    create() {}
    write(content) {
      mockFiles.set(this.uri, content);
    }
    delete() {
      mockFiles.clear();
    }
  }
  return {
    Directory: MockEntry,
    File: MockEntry,
    Paths: { cache: { uri: 'file:///cache' } },
  };
});

const JSON_FILE = { title: 'My data', fileName: 'data.json', json: '{"a":1}' };
const TEL_URL = 'tel:+919876543210';

beforeEach(() => jest.clearAllMocks());

test('reads the language tag from the default locale', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValueOnce(new Intl.DateTimeFormat('hi-IN'));

  expect(system.getLanguageTag()).toBe('hi-IN');
});

test('fades the splash screen out', () => {
  system.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('opens the settings page of the app', async () => {
  await system.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('passes a URL to the system', async () => {
  await system.openUrl(TEL_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(TEL_URL);
});

test('rejects a URL that no installed app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  Linking.canOpenURL.mockResolvedValueOnce(false);

  await expect(system.openUrl(TEL_URL)).rejects.toThrow('No Activity found');
});

test('resolves when the user cancels the call confirmation', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(true);

  await expect(system.openUrl(TEL_URL)).resolves.toBeUndefined();
});

test('shares text with a title for each platform', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await system.shareText({ title: 'Receipt', message: '₹310' });

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'Receipt', message: '₹310' },
    { subject: 'Receipt' },
  );
});

test('shares JSON as a file', async () => {
  await system.shareJsonFile(JSON_FILE);

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([mockFiles.get(uri), mimeType]).toEqual([
    '{"a":1}',
    'application/json',
  ]);
});

test('deletes the files that it shared', async () => {
  await system.shareJsonFile(JSON_FILE);

  system.deleteSharedFiles();

  expect(mockFiles.size).toBe(0);
});
