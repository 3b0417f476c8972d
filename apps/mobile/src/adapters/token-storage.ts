import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** Tokens whose sign-out request has not reached the server yet. */
  readSignedOutTokens: () => Promise<string[]>;
  writeSignedOutTokens: (tokens: string[]) => Promise<void>;
}

const TOKEN_KEY = 'crisper.token';
const SIGNED_OUT_TOKENS_KEY = 'crisper.signed-out-tokens';

// A session owns one phone's push token, so a backup must not restore it on another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenListSchema = z.array(z.string());

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  readSignedOutTokens: async () => {
    const json = await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, STORE_OPTIONS);
    return json === null ? [] : tokenListSchema.parse(JSON.parse(json));
  },
  writeSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), STORE_OPTIONS),
};
