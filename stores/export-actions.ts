import { csvFileName } from '@/domain/csv';
import { buildCsv } from '@/services/export/build-csv';
import { shareCsv } from '@/services/export/share-csv';

import type { LogStore } from './log-store';

/** The log is read in one turn, so an edit made meanwhile cannot drop or repeat a line. */
export async function exportCsv(store: LogStore): Promise<void> {
  await shareCsv(csvFileName(store.clock().date), await store.read(buildCsv));
}
