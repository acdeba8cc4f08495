import { memo } from 'react';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export const TextField = memo(function TextField({
  label,
  hint,
  error,
  optional,
  grow,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} optional={optional} grow={grow}>
      <InputBox label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
});

export function DecimalField(props: TextFieldProps) {
  return <TextField inputMode="decimal" {...props} />;
}

export function CurrencyField(props: TextFieldProps) {
  return <DecimalField prefix="R$" {...props} />;
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}
