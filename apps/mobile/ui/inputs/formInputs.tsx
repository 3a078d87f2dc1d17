import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { InputRow, type InputRowProps } from './InputRow';
import { LabeledInput, type LabeledInputProps } from './LabeledInput';

type BoundProps = Pick<LabeledInputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The field's error message is shown as it is, so the schema must supply translated text. */
function useBoundProps<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>): BoundProps {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & Omit<LabeledInputProps, keyof BoundProps>): ReactElement {
  return <LabeledInput {...inputProps} {...useBoundProps({ control, name })} />;
}

export function FormInputRow<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & Omit<InputRowProps, keyof BoundProps>): ReactElement {
  return <InputRow {...inputProps} {...useBoundProps({ control, name })} />;
}
