export function isModelLabelled(row: { source: string }): boolean {
  return row.source === 'model-labelled';
}

/** Parses the range `min..max`, or a single value as `min`. */
export function parseRange(cell: string): { min: string; max?: string } {
  const [min = '', max] = cell.split('..');
  return { min, max };
}
