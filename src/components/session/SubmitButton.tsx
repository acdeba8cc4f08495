import type { FormState } from '../../hooks/useForm';
import { Notice } from '../feedback/Notice';
import { Button } from '../ui/Button';

type Props = { label: string; form: FormState };

export function SubmitButton({ label, form }: Props) {
  return (
    <>
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button label={label} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
