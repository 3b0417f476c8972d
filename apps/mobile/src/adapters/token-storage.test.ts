import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './token-storage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn((key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

test('reads the token that was written', async () => {
  await tokenStorage.writeToken('token-a');

  expect(await tokenStorage.readToken()).toBe('token-a');
});

test('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token-a');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('excludes the token from a restore on another phone', async () => {
  await tokenStorage.writeToken('token-a');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-a', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('starts with no signed-out tokens', async () => {
  expect(await tokenStorage.readSignedOutTokens()).toEqual([]);
});

test('keeps the signed-out tokens when the session token is deleted', async () => {
  await tokenStorage.writeSignedOutTokens(['token-a', 'token-b']);

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readSignedOutTokens()).toEqual(['token-a', 'token-b']);
});
