/** Splits a table cell that holds a list. An empty cell is an empty list. */
export function splitList(cell: string, separator = '|'): string[] {
  return cell === '' ? [] : cell.split(separator);
}
