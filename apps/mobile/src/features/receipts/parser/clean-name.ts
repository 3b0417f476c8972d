import { capitalizeText, foldText } from '../../../shared/text';
import { findFood, matchFood } from '../../foods/find-food';
import { DESCRIPTOR_WORDS, OWN_LABELS } from '../data/name-words';
import { EXPANSIONS, findWord, inferWord, isKnownWord } from './expand-word';
import { createPhrasePattern, splitWords } from './phrases';

const ABBREVIATION_PATTERN = createPhrasePattern([...EXPANSIONS.keys()]);
const DESCRIPTOR_PATTERN = createPhrasePattern(DESCRIPTOR_WORDS);
const OWN_LABEL_PATTERN = new RegExp(`^(?:${createPhrasePattern(OWN_LABELS).source} )+`);
/** Examples: `450g`, `24x93ml`, `5% fat`, and the misread `21b` and `1sogram` */
const SIZE_PATTERN =
  /(?:[1-9][\d.x]*|\b[\dso]{2,4})\s?(?:k?g|gm|grams?|ml|cl|l|oz|[l1]bs?|ct|pk|each|% ?fat)\b/g;
/** Examples: `lys0l`, `chop?ed`, `oi]`; each has one symbol in place of a letter. */
const CORRUPT_WORD_PATTERN = /\b([a-z]*)[\d?°=_>|\]]([a-z]*)(?![\w%])/g;
/** Examples: `pc`, `mstrpc` */
const UNREADABLE_WORD_PATTERN = /^(?:.{1,3}|[^aeiouy]+)$/;

function repairCorruptWord(word: string, prefix: string, suffix: string): string {
  const isTooShort = prefix.length + suffix.length < 2;
  return isTooShort ? word : (findWord(new RegExp(`^${prefix}.${suffix}$`)) ?? word);
}

/** Returns the lower-case words of description with the listed abbreviations written out. */
export function expandAbbreviations(description: string): string {
  const text = foldText(description).replace(SIZE_PATTERN, ' ');
  return splitWords(text.replace(CORRUPT_WORD_PATTERN, repairCorruptWord))
    .join(' ')
    .replace(OWN_LABEL_PATTERN, '')
    .replace(ABBREVIATION_PATTERN, (abbreviation) => EXPANSIONS.get(abbreviation) ?? abbreviation);
}

/** Also infers the words that were truncated, lost their vowels or were misread. */
export function expandDescription(description: string): string {
  return splitWords(expandAbbreviations(description)).map(inferWord).join(' ');
}

/** Returns the name to show, which may be empty: `boneless chicken breast` gives `Chicken breast`. */
export function formatName(expandedText: string): string {
  const match = matchFood(expandedText);
  const removeRedundantWord = (word: string, index: number, text: string): string => {
    const shorterText = text.slice(0, index) + text.slice(index + word.length);
    return findFood(shorterText)?.name === match?.food.name ? '' : word;
  };
  const essentialText = expandedText
    .replace(DESCRIPTOR_PATTERN, removeRedundantWord)
    .replace(/\w+/g, (word, index: number, text: string) => {
      const isNoise =
        word.length === 1 || (match && UNREADABLE_WORD_PATTERN.test(word) && !isKnownWord(word));
      return isNoise ? removeRedundantWord(word, index, text) : word;
    });
  const name = splitWords(essentialText).join(' ');
  // The dictionary's spelling has the accents, hyphens and capitals.
  return match && splitWords(match.term).join(' ') === name ? match.term : capitalizeText(name);
}
