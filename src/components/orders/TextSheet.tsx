import { ScrollView } from 'react-native';
import { z } from 'zod';

import { useForm } from '../../hooks/useForm';
import { optionalText, requiredText } from '../../utils/validation';
import { TextField } from '../form/TextField';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';

type Props = {
  title: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  optional?: boolean;
  isVisible: boolean;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
};

const optionalSchema = z.object({ text: optionalText });
const requiredSchema = z.object({ text: requiredText });

/** Asks for one text. Closing the sheet keeps the draft; a new `key` clears it. */
export function TextSheet({
  label,
  submitLabel,
  initialText = '',
  optional,
  onSubmit,
  ...sheetProps
}: Props) {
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
    <Sheet {...sheetProps}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          label={label}
          optional={optional}
          multiline
          autoFocus
          {...field}
          error={field.error ?? form.error}
        />
      </ScrollView>
      <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
