import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvPart } from './build-csv';

/** Resolves alike whether the user shares the file or cancels. */
export async function shareCsv(fileName: string, parts: CsvPart[]): Promise<void> {
  // The receiving app may read the file late, so it is only removed by the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, fileName);
  file.create();
  for (const part of parts) {
    file.write(part, { append: true });
    // Writing blocks, so taps get a turn between parts.
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
