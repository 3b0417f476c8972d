import AsyncStorage from '@react-native-async-storage/async-storage';

/** At 3 UTF-8 bytes a code unit, a chunk stays below Android's limit of 2 MB for one value. */
export const MAX_CHUNK_LENGTH = 600_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(value: string): string[] {
  if (value.length <= MAX_CHUNK_LENGTH) return [value];
  // Half of a surrogate pair would not survive the conversion to UTF-8.
  const isInsideSurrogatePair =
    (value.codePointAt(MAX_CHUNK_LENGTH - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
  const endIndex = isInsideSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [value.slice(0, endIndex), ...splitIntoChunks(value.slice(endIndex))];
}

async function readChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await AsyncStorage.getItem(key));
  return Array.from({ length: chunkCount }, (_, index) => `${key}/${index}`);
}

/** AsyncStorage for values of any length: `key` holds the chunk count, `key/0` the first chunk. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = await readChunkKeys(key);
    if (chunkKeys.length === 0) return null;
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
    return chunks.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const previousChunkCount = (await readChunkKeys(key)).length;
    const chunks = splitIntoChunks(value);
    // Surplus chunks are emptied in the same transaction, so that no stale data remains.
    const entries = Array.from(
      { length: Math.max(chunks.length, previousChunkCount) },
      (_, index): [string, string] => [`${key}/${index}`, chunks[index] ?? ''],
    );
    await AsyncStorage.multiSet([...entries, [key, String(chunks.length)]]);
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.multiRemove([key, ...(await readChunkKeys(key))]);
  },
};
