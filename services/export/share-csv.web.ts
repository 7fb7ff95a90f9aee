import type { CsvPart } from './build-csv';

let earlierExport: string | undefined;

/** In a browser the export is a download. */
export async function shareCsv(fileName: string, parts: CsvPart[]): Promise<void> {
  if (earlierExport) URL.revokeObjectURL(earlierExport);
  earlierExport = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: earlierExport, download: fileName }).click();
}
