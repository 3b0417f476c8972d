import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';

const TODAY = new Date();

export const SAMPLE_DATE_LABELS = [
  {
    name: 'Use by',
    text: `USE BY\n${format(addDays(TODAY, 6), 'dd MMM yyyy').toUpperCase()}\nL0412 13:35`,
  },
  { name: 'Ambiguous', text: `BEST BEFORE\n03/04/${format(addYears(TODAY, 1), 'yy')}` },
  { name: 'Undated', text: 'KEEP REFRIGERATED\nSHAKE WELL' },
] as const;
