import { Refusal } from '@/domain/refusal';
import type { Drink } from '@/domain/records';
import {
  appendPreset,
  appendShippedPresets,
  deletePreset,
  updatePreset,
  writePresetOrder,
} from '@/services/database/presets';

import type { LogStore } from './log-store';

/** Adds a preset, or edits the one with `id`. */
export function savePreset(store: LogStore, drink: Drink, id?: string): Promise<void> {
  return store.change(
    async (sql) => {
      if (id === undefined) await appendPreset(sql, drink);
      else if (!(await updatePreset(sql, id, drink))) throw new Refusal('gone');
    },
    ['presets'],
  );
}

export function removePreset(store: LogStore, id: string): Promise<void> {
  return store.change((sql) => deletePreset(sql, id), ['presets']);
}

/** Moves a preset down the list by `places`, or up for a negative number. */
export function movePreset(store: LogStore, id: string, places: number): Promise<void> {
  return store.change(
    (sql, { presets }) => {
      const ids = presets.map((preset) => preset.id);
      const from = ids.indexOf(id);
      if (from < 0) throw new Refusal('gone');
      ids.splice(from, 1);
      ids.splice(Math.max(0, from + places), 0, id);
      return writePresetOrder(sql, ids);
    },
    ['presets'],
  );
}

/** Resolves to how many shipped presets were missing. */
export function restoreShippedPresets(store: LogStore): Promise<number> {
  return store.change(appendShippedPresets, ['presets']);
}
