import { foldText } from '../../../shared/text';

/** Returns the lower-case words of text, without digits or punctuation. */
export function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[a-z]+/g) ?? []
  );
}

/** Returns a global pattern that matches any of phrases as whole words, the longest first. */
export function createPhrasePattern(phrases: readonly string[]): RegExp {
  const longestFirst = [...phrases].sort((first, second) => second.length - first.length);
  return new RegExp(`\\b(?:${longestFirst.join('|')})\\b`, 'g');
}
