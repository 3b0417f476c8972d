import { KEYWORD_SOURCES, type KeywordKind } from './keywords';

const MAX_KEYWORD_DISTANCE_CHARACTERS = 40;
const KEYWORD_KINDS: readonly KeywordKind[] = ['expiry', 'production', 'batch'];
const KEYWORD_PATTERNS = KEYWORD_KINDS.map((kind) => ({
  kind,
  pattern: new RegExp(KEYWORD_SOURCES[kind].join('|'), 'g'),
}));

/** Returns the kind of the nearest keyword before `index` in normalized `text`, if there is one. */
export function findKeywordKind(text: string, index: number): KeywordKind | undefined {
  // The character at `index` is included, because a one-letter keyword is recognized by the digit after it.
  const precedingText = text.slice(0, index + 1);
  const keywords = KEYWORD_PATTERNS.flatMap(({ kind, pattern }) =>
    [...precedingText.matchAll(pattern)].map((match) => ({ kind, distance: index - match.index })),
  );
  const [nearest] = keywords.sort((first, second) => first.distance - second.distance);
  if (!nearest || nearest.distance > MAX_KEYWORD_DISTANCE_CHARACTERS) return undefined;
  // A date is often printed under its caption, but a batch number follows on the same line.
  const isOnEarlierLine = text.slice(index - nearest.distance, index).includes('\n');
  return nearest.kind === 'batch' && isOnEarlierLine ? undefined : nearest.kind;
}
