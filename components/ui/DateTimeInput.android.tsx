import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { paletteStyles } from '@/context/palette';
import { text } from '@/locales/en';
import { reportError } from '@/utils/report-error';

import { AppText } from './AppText';
import { type DateTimeInputProps, pickerOptions } from './date-time-input';
import { inputBox } from './Field';
import { Touchable } from './Touchable';

/** Android: a field that opens the system's dialog. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const styles = useStyles();
  const shown = props.mode === 'date' ? text.dates.withYear(props.value) : props.value;
  const openPicker = (): void =>
    DateTimePickerAndroid.open({ ...pickerOptions(props), is24Hour: true, onError: reportError });

  return (
    <Touchable
      testID={props.testID}
      label={props.label}
      aria-valuetext={shown}
      style={styles.box}
      onPress={openPicker}
    >
      <AppText variant="input">{shown}</AppText>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({ box: inputBox(palette) }));
