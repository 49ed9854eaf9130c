import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('stores values in the named database, not the legacy store', async () => {
  const {
    createAsyncStorage,
  } = require('@react-native-async-storage/async-storage');

  await storage.setItem('language', 'hi');

  expect(await createAsyncStorage('tarazu').getItem('language')).toBe('hi');
});

test('resolves to null for a removed key', async () => {
  await storage.setItem('token', 'value');

  await storage.removeItem('token');

  expect(await storage.getItem('token')).toBeNull();
});
