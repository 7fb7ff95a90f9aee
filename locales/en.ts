import { MAX_RANGE_DAYS } from '@/domain/date-rules';
import { type CalendarDate, dateParts, shiftDays, weekdayOf } from '@/domain/dates';
import { roundGrams } from '@/domain/grams';
import { dayState, type Drink, type Entry, type RecordedDay } from '@/domain/records';
import {
  MAX_LABEL_CHARACTERS,
  NUMBER_RULES,
  type NumberKind,
  type NumberProblem,
} from '@/domain/typed-text';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const weekdayName = (date: CalendarDate): string => WEEKDAYS[weekdayOf(date)] ?? '';
const monthName = (date: CalendarDate): string => MONTHS[dateParts(date).month - 1] ?? '';

/** "6 Jan", with the year when it is not this one. */
function dayAndMonth(date: CalendarDate, today?: CalendarDate): string {
  const { day, year } = dateParts(date);
  const short = `${day} ${monthName(date).slice(0, 3)}`;
  return today !== undefined && year === dateParts(today).year ? short : `${short} ${year}`;
}

const shortDate = (date: CalendarDate, today?: CalendarDate): string =>
  `${weekdayName(date).slice(0, 3)} ${dayAndMonth(date, today)}`;

const withGramUnit = (figure: string | number): string => `${figure} g`;
const grams = (raw: number, decimals?: 1 | 2): string => withGramUnit(roundGrams(raw, decimals));
const drinkName = (drink: Drink): string => `${drink.label} ${drink.volumeMl} ml`;
const spokenAmounts = (drink: Drink): string => `${drink.volumeMl} ml, ${drink.abvPercent} %`;

function describeDay(day: RecordedDay | undefined): string {
  if (!day) return 'Nothing recorded';
  if (dayState(day) === 'alcohol_free') return 'Alcohol-free';
  return day.drinkCount === 1 ? '1 drink' : `${day.drinkCount} drinks`;
}

const numberProblems = {
  tooLong: 'That is too long to be a number',
  thousands: 'Use 1 decimal place at most, and no thousands separator',
  decimals: 'Use 1 decimal place at most',
};

/** Every string that a user reads or hears. */
export const text = {
  appName: 'Alcohol Log',
  back: 'Back',
  cancel: 'Cancel',
  delete: 'Delete',
  save: 'Save',
  noFigure: '—',
  gramUnit: ' g',
  grams,
  withGramUnit,

  dates: {
    withYear: (date: CalendarDate): string => dayAndMonth(date),
    monthAndYear: (date: CalendarDate): string => `${monthName(date)} ${dateParts(date).year}`,
    weekdayInitial: (date: CalendarDate): string => weekdayName(date).charAt(0),
    relative(date: CalendarDate, today: CalendarDate): string {
      if (date === today) return `Today, ${shortDate(date, today)}`;
      if (date === shiftDays(today, -1)) return `Yesterday, ${shortDate(date, today)}`;
      return shortDate(date, today);
    },
    /** The day and its total come together, as a cell shows them, so voice control finds it. */
    spokenDay(date: CalendarDate, day: RecordedDay | undefined): string {
      const total = day && dayState(day) === 'logged' ? `${grams(day.grams)}, ` : '';
      const name = `${weekdayName(date)}, ${monthName(date)} ${dateParts(date).day}`;
      return `${name}: ${total}${describeDay(day)}`;
    },
  },

  drink: {
    unnamed: 'Custom',
    amounts: (drink: Drink): string => `${drink.volumeMl} ml · ${drink.abvPercent} %`,
    spoken: (drink: Drink): string => `${drink.label} ${spokenAmounts(drink)}`,
  },

  shippedLabels: {
    beer: 'Beer',
    chuhai: 'Chu-hai can',
    highball: 'Highball',
    sake: 'Sake (one gō)',
    wine: 'Wine glass',
    shochu: 'Shochu with water',
  },

  today: {
    previousDay: 'Previous day',
    nextDay: 'Next day',
    backToToday: 'Back to today',
    spokenBackToToday: (dateTitle: string): string => `${dateTitle}. Back to today`,
    describeDay,
    goal: (difference: string): string => `Goal ${withGramUnit(difference)}`,
    thisWeek: 'This week',
    weekOf: (start: CalendarDate, today: CalendarDate): string =>
      `Week of ${dayAndMonth(start, today)}`,
    custom: 'Custom',
    noPresets: 'No frequent drinks — add one in Presets.',
    mark: 'Mark alcohol-free',
    removeMark: 'Remove mark',
    afterToday: 'This date is after today, so nothing new can be recorded on it.',
    spokenEntry: (entry: Entry): string =>
      `Edit ${entry.label}, ${grams(entry.grams)}, ${spokenAmounts(entry)}, ${entry.time}`,
  },

  toast: {
    logged: (drink: Drink, raw: number): string => `${drinkName(drink)} logged · ${grams(raw)}`,
    saved: (drink: Drink, raw: number): string => `${drinkName(drink)} saved · ${grams(raw)}`,
    markRemoved: 'Alcohol-free mark removed',
    undo: 'Undo',
    undoAvailable: 'Undo is at the bottom of the screen',
  },

  form: {
    label: 'Label (optional)',
    ml: 'Volume (ml)',
    abv: 'Strength (%)',
    pureAlcohol: 'Pure alcohol',
    discardTitle: 'Discard changes?',
    discardMessage: 'What you entered here has not been saved.',
    discard: 'Discard',
  },

  entry: {
    newTitle: 'New entry',
    editTitle: 'Edit entry',
    date: 'Date',
    time: 'Time',
    saveAsPreset: 'Save as frequent drink',
    deleteTitle: 'Delete this entry?',
    deleteMessage: (drink: Drink): string => `${drinkName(drink)} will be removed from the log.`,
  },

  calendar: {
    title: 'Calendar',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    summary: 'Monthly summary',
  },

  summary: {
    total: 'Total',
    average: 'Daily average',
    averageNote: 'The average is per recorded day: logged or alcohol-free.',
    alcoholFreeDays: 'Alcohol-free days',
    recordedDays: 'Recorded days',
  },

  presets: {
    title: 'Presets',
    section: 'Frequent drinks',
    hint: 'Tap to edit, drag to reorder, swipe left to delete. Past entries never change.',
    empty: 'No frequent drinks yet. Add one, or restore the defaults.',
    notLoaded: 'Could not load this screen. Check the connection and open it again.',
    add: 'Add preset',
    restore: 'Restore defaults',
    restored: (count: number): string =>
      count === 0 ? 'All the defaults are already here' : `Defaults restored: ${count}`,
    newTitle: 'New preset',
    editTitle: 'Edit preset',
    spokenRow: (drink: Drink): string => `Edit ${drink.label}, ${spokenAmounts(drink)}`,
    position: (place: number, count: number): string => `Position ${place} of ${count}`,
    moveUp: 'Move up',
    moveDown: 'Move down',
    deleteTitle: 'Delete this preset?',
    deleteMessage: (drink: Drink): string =>
      `${drinkName(drink)} will leave the grid. Past entries stay as they are.`,
  },

  settings: {
    title: 'Settings',
    goals: 'Goals',
    dailyGoal: 'Daily goal (g)',
    weeklyGoal: 'Weekly goal (g)',
    goalHint: 'Leave a field blank for no goal.',
    goalKept: (problem: string, goal: number | null): string =>
      `${problem}. ${goal === null ? 'No goal is set' : `The goal is ${withGramUnit(goal)}`}.`,
    weekStart: 'Week start',
    weekStarts: { mon: 'Monday', sun: 'Sunday' },
    tools: 'Export and summary',
    locked: 'Locked. Opens the one-time unlock.',
    exportCsv: 'Export CSV',
    exporting: 'Preparing the file…',
    exportFailed: 'Could not create export file',
    about: 'About the calculation',
    formula: 'grams = ml × % ÷ 100 × 0.8',
    aboutParagraphs: [
      'The 0.8 is the density of ethanol in g/mL. No other factor or correction is applied.',
      'Each drink is stored unrounded, and a total is rounded once. The drinks shown may therefore not add up to the total shown; the total is the more accurate figure.',
      'The only copy of your log is on this phone. It is never sent out and is left out of cloud backups, so deleting the app deletes the log.',
    ],
  },

  unlock: {
    title: 'One-time unlock',
    offer: 'Unlock export & range summary',
    unlocked: 'Unlocked',
    exportFeature: 'CSV export',
    exportDetail: 'Every record, in a file that a spreadsheet opens directly.',
    rangeFeature: 'Date-range summary',
    rangeDetail: 'The total, daily average and alcohol-free days between any two dates.',
    payOnce: 'Pay once. No subscription.',
    askingPrice: 'Asking the store for the price…',
    noPrice: 'Price unavailable',
    buy: 'Buy',
    restore: 'Restore purchase',
    testNotice: 'Test purchase: this build has no store, and nothing is charged.',
    testPrice: '$0.00',
    testFailure: 'The test store declined the purchase.',
    pending: 'Purchase pending',
    unavailable: 'Store unavailable, try again later.',
    failed: 'The store could not complete the purchase.',
    notCached: 'Could not save the store’s answer. Use Restore purchase to try again.',
    restored: 'Purchase restored',
    nothingToRestore: 'No earlier purchase was found',
  },

  range: { title: 'Range Summary', start: 'Start date', end: 'End date' },

  problems: {
    labelTooLong: `That is too long: use ${MAX_LABEL_CHARACTERS} characters or fewer`,
    timeIncomplete: 'Enter a complete time',
    number: {
      ml: {
        ...numberProblems,
        missing: 'Enter the volume in ml',
        notANumber: 'Enter a number of ml',
        outOfRange: `Must be more than 0 and at most ${NUMBER_RULES.ml.max} ml`,
      },
      abv: {
        ...numberProblems,
        missing: 'Enter the strength in %',
        notANumber: 'Enter a number for the %',
        outOfRange: `Must be from 0 to ${NUMBER_RULES.abv.max} %`,
      },
      goal: {
        ...numberProblems,
        missing: 'Enter a goal in grams',
        notANumber: 'Enter a number of grams',
        outOfRange: `Must be more than 0 and at most ${NUMBER_RULES.goal.max} g`,
      },
    } satisfies Record<NumberKind, Record<NumberProblem, string>>,
    refusal: {
      incomplete: 'Enter a complete date, in 1900 or later',
      future: 'Future dates cannot be recorded',
      endBeforeStart: 'The end date must be on or after the start date',
      rangeTooLong: `A range can cover at most ${MAX_RANGE_DAYS} days`,
      dayHasEntries: 'A day with entries cannot be marked alcohol-free',
      gone: 'This was already deleted',
    },
    saveFailed: 'Could not save, so nothing was changed. Try again.',
    storageFull: 'Could not save: the storage is full. Free some space and try again.',
    readFailed: 'Could not read the log. Try again.',
  },

  failure: {
    retry: 'Try again',
    damaged: {
      title: 'The log is damaged',
      message: 'Its file cannot be read safely, so it has been left exactly as it is.',
    },
    newer: {
      title: 'The log is from a newer version',
      message: 'Update the app to open it. The log has been left exactly as it is.',
    },
    openElsewhere: {
      title: 'The log is open elsewhere',
      message: 'Close it in the other tab or window, then try again.',
    },
    unavailable: {
      title: 'Could not open the log',
      message: 'Nothing was changed. Check that there is free storage space, then try again.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. Everything that you saved is still in the log.',
    },
  },
} as const;
