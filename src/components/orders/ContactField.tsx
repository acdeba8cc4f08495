import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../hooks/useForm';
import { TextField } from '../form/TextField';

export function ContactField(binding: FieldBinding<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('orders.contact.label')}
      placeholder={t('orders.contact.placeholder')}
      optional
      autoCapitalize="none"
      autoCorrect={false}
      {...binding}
    />
  );
}
