import type { ReactNode } from 'react';

import type { DateTimeInputProps } from './date-time-input';
import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';

type DateTimeFieldProps = DateTimeInputProps & { error?: string | null };

export function DateTimeField({ error = null, ...input }: DateTimeFieldProps): ReactNode {
  return (
    <Field label={input.label} error={error}>
      <DateTimeInput {...input} />
    </Field>
  );
}
