type Cell = string | number | boolean | null;

const shown = (cell: Cell): string =>
  typeof cell === 'boolean' ? (cell ? 'yes' : 'no') : String(cell ?? '');

export function printTable(rows: Cell[][]): void {
  const lines = rows.map((row) => row.map(shown));
  const widths = lines[0]?.map((_, at) => Math.max(...lines.map((line) => line[at]?.length ?? 0)));
  for (const line of lines) {
    const padded = line.map((text, at) => text.padEnd(widths?.[at] ?? 0));
    console.log(padded.join('  ').trimEnd());
  }
}

const PROGRESS_EVERY_MS = 2000;

/** Says on standard error, every two seconds, that `work` is still running. */
export async function withProgress<T>(doing: string, work: Promise<T>): Promise<T> {
  const started = Date.now();
  const timer = setInterval(() => {
    console.error(`${doing}… ${Math.round((Date.now() - started) / 1000)} s`);
  }, PROGRESS_EVERY_MS);
  return work.finally(() => clearInterval(timer));
}
