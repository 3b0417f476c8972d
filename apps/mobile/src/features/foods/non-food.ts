import { findMentions } from './mentions';
import { tokenizeText } from './tokenize';

/** Returns whether text names household goods, even beside a food word: "coconut shampoo". */
export function isNonFood(text: string): boolean {
  return findMentions(tokenizeText(text)).hasNonFoodTerm;
}
