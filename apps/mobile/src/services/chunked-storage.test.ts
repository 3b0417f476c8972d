import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunkedStorage, MAX_CHUNK_LENGTH } from './chunked-storage';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const LARGE_VALUE = '€'.repeat(2_000_000);

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? '');
}

beforeEach(() => AsyncStorage.clear());

test('a value of several chunks reads back whole', async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  expect(await chunkedStorage.getItem('key')).toBe(LARGE_VALUE);
});

test("no stored value exceeds Android's limit", async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('a surrogate pair on a chunk boundary stays in one chunk', async () => {
  await chunkedStorage.setItem('key', `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🍐`);

  expect(await readStoredValues()).toContain('🍐');
});

test('a shorter value leaves nothing of the previous one', async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  await chunkedStorage.setItem('key', 'short');

  expect((await readStoredValues()).join('')).not.toContain('€');
});

test('a removed key reads as null', async () => {
  await chunkedStorage.setItem('key', 'value');

  await chunkedStorage.removeItem('key');

  expect(await chunkedStorage.getItem('key')).toBeNull();
});
