import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { inferCategoryName } from '../../apps/mobile/src/features/foods/infer-category';
import type { Metric } from './metric';

interface LabelledTitle {
  title: string;
  category: string;
}

/** A title rarely says that the product is frozen or tinned: "Sweet Peas" can be either, or fresh. */
const PACKAGING_CATEGORY_NAMES = ['Frozen', 'Canned'];

function measureAccuracy(name: string, rows: LabelledTitle[]): Metric {
  const correctRows = rows.filter(({ title, category }) => inferCategoryName(title) === category);
  return { name, correctCount: correctRows.length, totalCount: rows.length };
}

/** Measures inferCategoryName on product-categories.csv (columns: title, category) in dataDirectory. */
export function evaluateCategories(dataDirectory: string): Metric[] {
  const csv = readFileSync(path.join(dataDirectory, 'product-categories.csv'));
  const rows = parse<LabelledTitle>(csv, { columns: true, bom: true, skip_empty_lines: true });
  return [
    measureAccuracy(
      'Category from a product title, Frozen and Canned aside',
      rows.filter(({ category }) => !PACKAGING_CATEGORY_NAMES.includes(category)),
    ),
    measureAccuracy('Category from a product title, all categories', rows),
  ];
}
