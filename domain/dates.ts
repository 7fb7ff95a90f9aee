import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** YYYY-MM-DD with no time zone. Text order is date order. */
export type CalendarDate = string;
/** HH:MM on a 24-hour clock. */
export type ClockTime = string;
export type WeekStart = 'mon' | 'sun';

/** Both ends count. */
export interface DateSpan {
  from: CalendarDate;
  to: CalendarDate;
}

/** An instant, with the date and time that the device showed for it. */
export interface Moment {
  date: CalendarDate;
  time: ClockTime;
  epochMs: number;
}

export const ALL_DATES: DateSpan = { from: '1900-01-01', to: '9999-12-31' };

const pad = (value: number, length = 2): string => String(value).padStart(length, '0');

export function dateParts(date: CalendarDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

/** Noon by default, which no daylight-saving change skips. */
export function toLocalDate(date: CalendarDate, time: ClockTime = '12:00'): Date {
  const { year, month, day } = dateParts(date);
  return new Date(year, month - 1, day, Number(time.slice(0, 2)), Number(time.slice(3)));
}

function toCalendarDate(local: Date): CalendarDate {
  return `${pad(local.getFullYear(), 4)}-${pad(local.getMonth() + 1)}-${pad(local.getDate())}`;
}

export function momentOf(local: Date): Moment {
  return {
    date: toCalendarDate(local),
    time: `${pad(local.getHours())}:${pad(local.getMinutes())}`,
    epochMs: local.getTime(),
  };
}

export function isCalendarDate(text: string): boolean {
  return text >= ALL_DATES.from && toCalendarDate(toLocalDate(text)) === text && /^\d/.test(text);
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function shiftDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), days));
}

export function shiftMonths(date: CalendarDate, months: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), months));
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return toLocalDate(date).getDay();
}

export function spanLength({ from, to }: DateSpan): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from)) + 1;
}

export function spanContains({ from, to }: DateSpan, date: CalendarDate): boolean {
  return from <= date && date <= to;
}

export function datesIn(span: DateSpan): CalendarDate[] {
  return Array.from({ length: spanLength(span) }, (_, offset) => shiftDays(span.from, offset));
}

export function lastSevenDays(today: CalendarDate): DateSpan {
  return { from: shiftDays(today, -6), to: today };
}

export function weekOf(date: CalendarDate, weekStart: WeekStart): DateSpan {
  const daysIntoWeek = (weekdayOf(date) + (weekStart === 'mon' ? 6 : 0)) % 7;
  return { from: shiftDays(date, -daysIntoWeek), to: shiftDays(date, 6 - daysIntoWeek) };
}

export function monthOf(date: CalendarDate): DateSpan {
  return { from: `${date.slice(0, 8)}01`, to: toCalendarDate(lastDayOfMonth(toLocalDate(date))) };
}

/** The whole weeks that cover a month, including the days that spill over its ends. */
export function weeksOfMonth(month: DateSpan, weekStart: WeekStart): CalendarDate[][] {
  const dates = datesIn({
    from: weekOf(month.from, weekStart).from,
    to: weekOf(month.to, weekStart).to,
  });
  return Array.from({ length: dates.length / 7 }, (_, week) => dates.slice(week * 7, week * 7 + 7));
}
