import { randomUUID } from 'node:crypto';
import * as SecureStore from 'expo-secure-store';

import { createMemoryKeyValueStore } from '../../../data/store/memoryKeyValueStore';
import { createSecureAuthStorage } from '../secureAuthStorage';

const mockKeychain = new Map();

function mockSetItem(key, value, options) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key=${key} has an invalid character`);
  if (Buffer.byteLength(value) > 2048) throw new Error('value exceeds 2048 bytes');
  if (options.keychainAccessible !== 1)
    throw new Error('item is unreadable while the phone is locked');
  mockKeychain.set(key, Buffer.from(value).toString());
  return Promise.resolve();
}

jest.mock('expo-secure-store', (): Partial<typeof SecureStore> => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(mockSetItem),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const SESSION = `a${'中😀'.repeat(1500)}`;

function installApp() {
  return createSecureAuthStorage(createMemoryKeyValueStore(), randomUUID);
}

beforeEach(() => mockKeychain.clear());

it('reads back a session that is larger than one keychain item', async () => {
  const storage = installApp();

  await storage.setItem(KEY, SESSION);

  expect(await storage.getItem(KEY)).toBe(SESSION);
});

it('distinguishes keys that differ only in punctuation', async () => {
  const storage = installApp();

  await storage.setItem('a:b', 'value');

  expect(await storage.getItem('a_b')).toBeNull();
});

it('keeps the previous session when a write is interrupted', async () => {
  const storage = installApp();
  await storage.setItem(KEY, SESSION);
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementationOnce(mockSetItem)
    .mockRejectedValueOnce(new Error('interrupted'));

  await expect(storage.setItem(KEY, 'b'.repeat(3000))).rejects.toThrow('interrupted');

  expect(await storage.getItem(KEY)).toBe(SESSION);
});

it('replaces a session that cannot be read', async () => {
  const storage = installApp();
  await storage.setItem(KEY, SESSION);
  for (const secureKey of mockKeychain.keys()) mockKeychain.set(secureKey, 'corrupt');

  await storage.setItem(KEY, 'next');

  expect(await storage.getItem(KEY)).toBe('next');
});

it('leaves no keychain item after removal', async () => {
  const storage = installApp();
  await storage.setItem(KEY, SESSION);
  await storage.setItem(KEY, 'shorter');

  await storage.removeItem(KEY);

  expect(mockKeychain.size).toBe(0);
});

it('ignores the session of a previous installation', async () => {
  await installApp().setItem(KEY, SESSION);

  expect(await installApp().getItem(KEY)).toBeNull();
});
