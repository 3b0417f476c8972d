export interface Period {
  dayCount: number;
  label: string;
  /** Completes "the last ..." and "the ... before". */
  name: string;
}

export const DEFAULT_PERIOD: Period = { dayCount: 28, label: '4 weeks', name: '4 weeks' };

/** Each is a whole number of weeks, so that the bars of a chart cover equal intervals. */
export const PERIODS: readonly Period[] = [
  DEFAULT_PERIOD,
  { dayCount: 91, label: '3 months', name: '3 months' },
  { dayCount: 364, label: 'Year', name: 'year' },
];
