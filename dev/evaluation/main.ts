import { existsSync } from 'node:fs';
import { evaluateCategories } from './evaluate-categories';
import { evaluateDateLabels } from './evaluate-date-labels';
import { evaluateReceipts } from './evaluate-receipts';
import type { Metric } from './metric';

const EVALUATIONS = [evaluateReceipts, evaluateCategories, evaluateDateLabels];

function formatTable(metrics: Metric[]): string {
  const nameWidth = Math.max(...metrics.map(({ name }) => name.length));
  return metrics
    .map(({ name, correctCount, totalCount }) => {
      const share = totalCount === 0 ? 'n/a' : `${((100 * correctCount) / totalCount).toFixed(1)}%`;
      return `${name.padEnd(nameWidth)}  ${share.padStart(6)}  ${correctCount}/${totalCount}`;
    })
    .join('\n');
}

const dataDirectory = process.argv[2];
if (dataDirectory === undefined || !existsSync(dataDirectory)) {
  console.error('Usage: npm run evaluate -- DATA_DIRECTORY (an existing directory)');
  process.exit(2);
}
console.log(formatTable(EVALUATIONS.flatMap((evaluate) => evaluate(dataDirectory))));
