import type { ReactElement } from 'react';
import { ChipChoice, type ChipChoiceProps } from '../Chip';
import { Field } from './Field';

export function ChoiceField<Value extends string>(props: ChipChoiceProps<Value>): ReactElement {
  return (
    <Field label={props.label}>
      <ChipChoice {...props} />
    </Field>
  );
}
