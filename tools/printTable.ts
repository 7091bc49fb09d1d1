/** Prints a Markdown table, so that output can be pasted into the docs. */
export function printTable(title: string, header: string[], rows: string[][]): void {
  const widths = header.map((cell, column) => Math.max(cell.length, ...rows.map(row => row[column].length)));
  const formatRow = (row: string[]): string =>
    `| ${row.map((cell, column) => cell.padEnd(widths[column])).join(' | ')} |`;
  const separator = widths.map(width => '-'.repeat(width));
  console.log(`\n${title}\n\n${[header, separator, ...rows].map(formatRow).join('\n')}`);
}

export function formatPercentage(rate: number, digitCount: number): string {
  return `${(100 * rate).toFixed(digitCount)}%`;
}
