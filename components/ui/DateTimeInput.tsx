import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT } from '@/constants/metrics';
import { usePalette } from '@/context/palette';

import { type DateTimeInputProps, pickerOptions } from './date-time-input';

/** iOS: the system's compact picker. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { scheme } = usePalette();
  return (
    <View style={styles.row}>
      <DateTimePicker
        {...pickerOptions(props)}
        testID={props.testID}
        accessibilityLabel={props.label}
        display="compact"
        themeVariant={scheme}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center' },
});
