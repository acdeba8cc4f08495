import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { useForm } from '../../hooks/useForm';
import { optionalText, requiredText } from '../../utils/validation';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { TextField } from './TextField';

type Props = {
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  initialText?: string;
  /** Texts that a tap fills in. With them, the keyboard stays closed until the field is tapped. */
  suggestions?: string[];
  optional?: boolean;
  destructive?: boolean;
  isVisible: boolean;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
};

const optionalSchema = z.object({ text: optionalText });
const requiredSchema = z.object({ text: requiredText });

/** Asks for one text. Closing the sheet keeps the draft; a new `key` clears it. */
export function TextSheet({
  label,
  hint,
  submitLabel,
  initialText = '',
  suggestions,
  optional,
  destructive,
  onSubmit,
  ...sheetProps
}: Props) {
  const inputRef = useRef<TextInput>(null);
  const form = useForm({
    schema: optional ? optionalSchema : requiredSchema,
    initialValues: { text: initialText },
    onSubmit: async ({ text }) => {
      await onSubmit(text);
      sheetProps.onClose();
    },
  });
  const field = form.bind('text');
  return (
    <Sheet
      {...sheetProps}
      // `autoFocus` runs before Android's dialog window has focus, so it opens no keyboard.
      onShow={suggestions ? undefined : () => inputRef.current?.focus()}
      footer={
        <Button
          label={submitLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {suggestions && (
        <ChipRow>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              selected={text === field.value}
              onPress={() => field.onChange(text)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        ref={inputRef}
        label={label}
        hint={hint}
        optional={optional}
        multiline
        {...field}
        error={field.error ?? form.error}
      />
    </Sheet>
  );
}
