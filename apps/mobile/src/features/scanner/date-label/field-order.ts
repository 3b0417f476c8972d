/** The order of day, month and year in a printed date. */
export type FieldOrder = 'DMY' | 'MDY' | 'YMD' | 'DM' | 'MD' | 'MY' | 'YM';

/** How unusual each order is. A penalty of 1 weighs as much as an expiry one year further away. */
export type FieldOrderPenalties = Record<FieldOrder, number>;

interface DateConvention {
  /** Matches a format legend in normalized label text. */
  legendPattern: RegExp;
  /** Matches a BCP 47 language tag. */
  localePattern: RegExp;
  penalties: FieldOrderPenalties;
}

const DAY_FIRST_PENALTIES = { DMY: 0, YMD: 2, MDY: 2.5, DM: 0, MY: 0.5, YM: 1, MD: 3.5 };

const DATE_CONVENTIONS: readonly DateConvention[] = [
  {
    // "yy.mm.dd", "year/month/day"; ja-JP, en-CA
    legendPattern: /(?:yy|aa)\W?mm\W?(?:dd|jj)|year\W+month\W+day/,
    localePattern: /^(?:ja|ko|zh|hu|lt)$|-(?:JP|KR|CN|TW|HU|LT|CA)\b/,
    penalties: { YMD: 0, DMY: 2, MDY: 2, MD: 0, YM: 0, MY: 1, DM: 2 },
  },
  {
    // "mm/dd/yy", "month/day/year"; en-US
    legendPattern: /mm\W?dd\W?y|month\W+day\W+year/,
    localePattern: /-(?:US|PR|PH)\b/,
    penalties: { MDY: 0, DMY: 2, YMD: 2.5, MD: 0, MY: 1, YM: 1, DM: 3.5 },
  },
];

/** "dd/mm/yy", "jj.mm.aa", "tt.mm.jj", "gg/mm/aa", "day/month/year" */
const DAY_FIRST_LEGEND_PATTERN = /(?:dd|jj|tt|gg)\W?mm\W?[yaj]|day\W+month\W+year/;

/** A format legend in normalized `text` overrides `locale`. Day-first is the default. */
export function getFieldOrderPenalties(text: string, locale: string): FieldOrderPenalties {
  if (DAY_FIRST_LEGEND_PATTERN.test(text)) return DAY_FIRST_PENALTIES;
  const convention =
    DATE_CONVENTIONS.find(({ legendPattern }) => legendPattern.test(text)) ??
    DATE_CONVENTIONS.find(({ localePattern }) => localePattern.test(locale));
  return convention?.penalties ?? DAY_FIRST_PENALTIES;
}
