import { useServices } from '@/context/services';
import type { Preset } from '@/domain/records';
import { text } from '@/locales/en';
import { selectToday, stepDay } from '@/stores/day-selection';
import { logPreset, markAlcoholFree, removeMark, undoLog } from '@/stores/entry-actions';
import { confirmByTouch } from '@/utils/haptics';

import { useAttempt } from './use-attempt';
import { useReceiptToast } from './use-receipt-toast';

interface TodayActions {
  error: string | null;
  log: (preset: Preset) => void;
  step: (days: 1 | -1) => void;
  returnToToday: () => void;
  mark: () => void;
  unmark: () => void;
}

export function useTodayActions(): TodayActions {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const confirmReceipt = useReceiptToast();

  const log = (preset: Preset): void =>
    void attempt(async () => {
      const receipt = await logPreset(store, preset);
      confirmReceipt(receipt, 'logged', () => void attempt(() => undoLog(store, receipt)));
    });
  const step = (days: 1 | -1): void =>
    void attempt(() => stepDay(store, days), text.problems.readFailed);
  const returnToToday = (): void =>
    void attempt(() => selectToday(store), text.problems.readFailed);
  const mark = (): void => void attempt(() => markAlcoholFree(store).then(confirmByTouch));
  const unmark = (): void => void attempt(() => removeMark(store));

  return { error, log, step, returnToToday, mark, unmark };
}
