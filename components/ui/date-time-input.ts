import { type CalendarDate, momentOf, toLocalDate } from '@/domain/dates';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  testID: string;
  /** A CalendarDate or a ClockTime. A browser gives "" while one is half typed. */
  value: string;
  latestDate?: CalendarDate;
  onChange: (value: string) => void;
}

interface PickerOptions {
  mode: DateTimeInputProps['mode'];
  value: Date;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, picked: Date) => void;
}

// A day with no clock change, so that every time exists on it.
const STEADY_DAY = '2001-01-10';

/** The options that both phones' pickers take. */
export function pickerOptions(props: DateTimeInputProps): PickerOptions {
  const { mode, value, latestDate, onChange } = props;
  return {
    mode,
    value: mode === 'date' ? toLocalDate(value) : toLocalDate(STEADY_DAY, value),
    maximumDate: latestDate === undefined ? undefined : toLocalDate(latestDate, '23:59'),
    onValueChange: (_event, picked) => onChange(momentOf(picked)[mode]),
  };
}
