import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { distance } from 'fastest-levenshtein';
import { z } from 'zod';
import {
  parseReceipt,
  type ReceiptCandidate,
} from '../../apps/mobile/src/features/receipts/parse-receipt';
import type { Metric } from './metric';

const MIN_SIMILARITY = 0.7;

const labelledReceiptSchema = z.object({
  lines: z.array(
    z.object({
      text: z.string(),
      frame: z
        .object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })
        .optional(),
    }),
  ),
  expected_items: z.array(
    z.object({ receipt_text: z.string(), category: z.string().nullish(), is_food: z.boolean() }),
  ),
});

type LabelledReceipt = z.infer<typeof labelledReceiptSchema>;
type ExpectedItem = LabelledReceipt['expected_items'][number];

interface Match {
  expected: ExpectedItem;
  candidate: ReceiptCandidate;
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Returns 1 for equal texts, and at least MIN_SIMILARITY when sourceText contains the label. */
function calculateSimilarity({ expected, candidate }: Match): number {
  const label = normalizeText(expected.receipt_text);
  const source = normalizeText(candidate.sourceText);
  const similarity = 1 - distance(label, source) / Math.max(label.length, source.length);
  return source.includes(label) ? Math.max(similarity, MIN_SIMILARITY) : similarity;
}

/** Pairs candidates with labels one to one, the most similar first. */
function matchCandidates(expectedItems: ExpectedItem[], candidates: ReceiptCandidate[]): Match[] {
  const pairs = expectedItems
    .flatMap((expected) => candidates.map((candidate) => ({ expected, candidate })))
    .filter((pair) => calculateSimilarity(pair) >= MIN_SIMILARITY)
    .sort((first, second) => calculateSimilarity(second) - calculateSimilarity(first));
  const matches: Match[] = [];
  for (const pair of pairs) {
    const isTaken = matches.some(
      ({ expected, candidate }) => expected === pair.expected || candidate === pair.candidate,
    );
    if (!isTaken) matches.push(pair);
  }
  return matches;
}

function measureReceipts(receipts: LabelledReceipt[], title: string): Metric[] {
  const results = receipts.map(({ lines, expected_items: expectedItems }) => {
    const candidates = parseReceipt(lines);
    return { expectedItems, candidates, matches: matchCandidates(expectedItems, candidates) };
  });
  const matches = results.flatMap((result) => result.matches);
  const foodMatches = matches.filter(({ expected }) => expected.is_food);
  const createMetric = (name: string, correct: unknown[], all: unknown[]): Metric => ({
    name: `${title}: ${name}`,
    correctCount: correct.length,
    totalCount: all.length,
  });
  return [
    createMetric(
      'row precision',
      matches,
      results.flatMap((result) => result.candidates),
    ),
    createMetric(
      'row recall',
      matches,
      results.flatMap((result) => result.expectedItems),
    ),
    createMetric(
      'category of food rows',
      foodMatches.filter(({ expected, candidate }) => candidate.categoryName === expected.category),
      foodMatches,
    ),
    createMetric(
      'food or not',
      matches.filter(({ expected, candidate }) => candidate.isFood === expected.is_food),
      matches,
    ),
  ];
}

/** Measures parseReceipt on the labelled files in dataDirectory/receipts. */
export function evaluateReceipts(dataDirectory: string): Metric[] {
  const directory = join(dataDirectory, 'receipts');
  const receipts = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) =>
      labelledReceiptSchema.parse(JSON.parse(readFileSync(join(directory, fileName), 'utf8'))),
    );
  const framelessReceipts = receipts.map((receipt) => ({
    ...receipt,
    lines: receipt.lines.map(({ text }) => ({ text })),
  }));
  return [
    ...measureReceipts(receipts, 'Receipts'),
    ...measureReceipts(framelessReceipts, 'Receipts without frames'),
  ];
}
