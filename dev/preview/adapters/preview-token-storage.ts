import type { TokenStorage } from '../../../apps/mobile/src/adapters/token-storage';

const TOKEN_KEY = 'crisper.token';
const SIGNED_OUT_TOKENS_KEY = 'crisper.signedOutTokens';

export const previewTokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => {
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve();
  },
  deleteToken: () => {
    localStorage.removeItem(TOKEN_KEY);
    return Promise.resolve();
  },
  readSignedOutTokens: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]') as string[]),
  writeSignedOutTokens: (tokens) => {
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
    return Promise.resolve();
  },
};
