import { useServices } from '@/context/services';
import { text } from '@/locales/en';
import { exportCsv } from '@/stores/export-actions';

import { useAttempt } from './use-attempt';
import { useSingleFlight } from './use-single-flight';

export interface CsvExport {
  busy: boolean;
  error: string | null;
  startExport: () => void;
}

export function useCsvExport(): CsvExport {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const { busy, runAlone } = useSingleFlight();
  const startExport = (): void =>
    runAlone(() => attempt(() => exportCsv(store), text.settings.exportFailed));
  return { busy, error, startExport };
}
