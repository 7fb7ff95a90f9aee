import { LogStore } from '@/stores/log-store';

import { logFile } from './log-file';
import { disk } from './sqlite';

export const TODAY = '2027-01-06';
const HOUR_MS = 3_600_000;

/** A clock that only moves when told to, in a time zone that can change. */
export function testClock(localTime = `${TODAY}T21:05`) {
  const clock = () => {
    const local = new Date(clock.epochMs + clock.utcOffsetHours * HOUR_MS).toISOString();
    return { date: local.slice(0, 10), time: local.slice(11, 16), epochMs: clock.epochMs };
  };
  clock.utcOffsetHours = 0;
  clock.epochMs = Date.parse(`${localTime}Z`);
  clock.passHours = (hours) => (clock.epochMs += hours * HOUR_MS);
  return clock;
}

/** Opens `log`, or whatever is on the disk: a fresh install at first, and a restart after that. */
export async function openStore(log, clock = testClock()) {
  if (log) await disk.load(await logFile(log));
  return LogStore.open(clock);
}

export const presetAt = (store, index) => store.getSnapshot().presets[index];

/** Grams by exact integer arithmetic, rounded half-up once. It shares no code with the app. */
export function exactGrams(drinks, { decimals = 1, divisor = 1 } = {}) {
  const tenths = (value) => BigInt(Math.round(value * 10));
  const hundredThousandths = drinks.reduce(
    (sum, { volumeMl, abvPercent }) => sum + tenths(volumeMl) * tenths(abvPercent) * 8n,
    0n,
  );
  const unit = 10n ** BigInt(5 - decimals) * BigInt(divisor);
  const digits = String((2n * hundredThousandths + unit) / (2n * unit)).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
