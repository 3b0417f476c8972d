import { tokenizeText } from './tokenize';

/** A trie of phrases, keyed by their tokens from last to first. */
export interface PhraseIndex<Value> {
  value?: Value;
  children: Map<string, PhraseIndex<Value>>;
}

export interface PhraseMatch<Value> {
  value: Value;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function insertPhrase<Value>(index: PhraseIndex<Value>, tokens: string[], value: Value): void {
  const leaf = tokens.reduceRight<PhraseIndex<Value>>((node, token) => {
    const child = node.children.get(token) ?? { children: new Map() };
    node.children.set(token, child);
    return child;
  }, index);
  leaf.value ??= value;
}

/** Indexes each phrase as written and without spaces ("rootbeer"). The first entry of a phrase wins. */
export function createPhraseIndex<Value>(
  entries: readonly (readonly [phrase: string, value: Value])[],
): PhraseIndex<Value> {
  const index: PhraseIndex<Value> = { children: new Map() };
  for (const [phrase, value] of entries) {
    const tokens = tokenizeText(phrase);
    insertPhrase(index, tokens, value);
    insertPhrase(index, [tokens.join('')], value);
  }
  return index;
}

function findLongestPhrase<Value>(
  index: PhraseIndex<Value>,
  tokens: string[],
  endIndex: number,
): PhraseMatch<Value> | undefined {
  let match: PhraseMatch<Value> | undefined;
  let node: PhraseIndex<Value> | undefined = index;
  for (let startIndex = endIndex - 1; node && startIndex >= 0; startIndex -= 1) {
    node = node.children.get(tokens[startIndex] ?? '');
    if (node?.value !== undefined) match = { value: node.value, startIndex, endIndex };
  }
  return match;
}

/**
 * Returns the longest non-overlapping phrases in tokens, last first. The scan runs backwards because
 * an English compound ends in its head: "whole milk chocolate" is milk chocolate, not whole milk.
 */
export function findPhrases<Value>(
  index: PhraseIndex<Value>,
  tokens: string[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let endIndex = tokens.length;
  while (endIndex > 0) {
    const match = findLongestPhrase(index, tokens, endIndex);
    if (match) matches.push(match);
    endIndex = match?.startIndex ?? endIndex - 1;
  }
  return matches;
}
