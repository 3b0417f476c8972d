import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { parseDateLabel } from '../../apps/mobile/src/features/scanner/parse-date-label';
import type { Metric } from './metric';

const dateLabelSchema = z.object({
  text: z.string(),
  locale: z.string(),
  reference_date: z.iso.date(),
  /** One date, every plausible date of an ambiguous label, or null when no date is legible. */
  expected: z.union([z.iso.date(), z.array(z.iso.date()), z.null()]),
});

function isFirstChoiceCorrect(label: z.infer<typeof dateLabelSchema>): boolean {
  const dates = parseDateLabel(label.text, { locale: label.locale, today: label.reference_date });
  return [label.expected].flat().includes(dates[0] ?? null);
}

/** Measures `parseDateLabel` on the records of date-labels.jsonl in `dataDirectory`. */
export function evaluateDateLabels(dataDirectory: string): Metric[] {
  const labels = readFileSync(path.join(dataDirectory, 'date-labels.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => dateLabelSchema.parse(JSON.parse(line)));
  return [
    {
      name: 'Printed date, first choice',
      correctCount: labels.filter(isFirstChoiceCorrect).length,
      totalCount: labels.length,
    },
  ];
}
