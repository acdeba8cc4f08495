import { useTranslation } from 'react-i18next';

import { PasswordField } from '../form/PasswordField';
import type { TextFieldProps } from '../form/TextField';

export function NewPasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  return <PasswordField hint={t('session.passwordHint')} autoComplete="new-password" {...props} />;
}
