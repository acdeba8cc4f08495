import { t } from 'i18next';
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

/** The server also refuses common and all-digit passwords. */
export const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, { error: () => t('session.passwordTooShort') });
