/** Phrases whose number is part of a product's name, and so is not a quantity. */
export const NUMBERED_NAMES = [
  // "5 spice", "7 up", "1000 island dressing"
  /\b(5 spice|7 spice|7 up|5 alive|1000 island)\b/i,
  // "4 cheese pizza", "3 bean salad"
  /\b[3-5] (cheese|bean) (pizza|pasta|sauce|tortell\w+|ravioli|salad|soup|chill?i|mix)/i,
  // "7 grain bread", "12 inch pizza", "3 in 1 coffee"
  /\b\d+ (grain|seed|inch|cm|mm|ply|watt|minute|year|in 1)\b/i,
  // "2 % milk"
  /\b\d+ %/,
  // "nappies size 4", "omega 3"
  /\b(size|type|stage|grade|factor|spf|number|no\.?|omega|heinz|kronenbourg) \d+\b/i,
];
