/** Returns the fields of `values` that differ from `row`, so that a write overrides no others. */
export function pickChangedFields<Values extends object>(
  row: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== row[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
