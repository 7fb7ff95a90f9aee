import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pair } from '@/components/ui/Pair';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import type { DrinkFieldsState } from '@/hooks/use-drink-fields';
import { text } from '@/locales/en';

interface DrinkFieldsProps {
  fields: DrinkFieldsState;
  /** The field that opens with the keyboard, if any. */
  startAt?: 'label' | 'ml';
}

export function DrinkFields({ fields, startAt }: DrinkFieldsProps): ReactNode {
  const styles = useStyles();
  const mlInput = useRef<TextInput>(null);
  const abvInput = useRef<TextInput>(null);

  return (
    <>
      <TextField
        {...fields.label}
        testID="field-label"
        label={text.form.label}
        autoFocus={startAt === 'label'}
        enterKeyHint="next"
        onSubmitEditing={() => mlInput.current?.focus()}
      />
      <Pair>
        <TextField
          {...fields.ml}
          ref={mlInput}
          testID="field-ml"
          label={text.form.ml}
          autoFocus={startAt === 'ml'}
          inputMode="decimal"
          enterKeyHint="next"
          onSubmitEditing={() => abvInput.current?.focus()}
        />
        <TextField
          {...fields.abv}
          ref={abvInput}
          testID="field-abv"
          label={text.form.abv}
          inputMode="decimal"
        />
      </Pair>
      <View accessible style={styles.preview}>
        <AppText tone="muted">{text.form.pureAlcohol}</AppText>
        <AppText testID="grams-preview" variant="figure">
          {fields.grams === null ? text.noFigure : text.grams(fields.grams, 2)}
        </AppText>
      </View>
    </>
  );
}

const useStyles = paletteStyles(({ hairline }) => ({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: hairline,
  },
}));
