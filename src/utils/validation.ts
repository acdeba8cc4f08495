/** Zod schemas for form fields. Each takes the field's text and yields the API's value. */
import type Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { parseDecimalInput } from './numbers';

export const NAME_MAX_LENGTH = 200;
const TEXT_MAX_LENGTH = 5_000;
const MAX_AMOUNT = '999999999.99';

const requiredError = { error: () => t('common.validation.required') };

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('common.validation.tooLong', { maxLength }) });
}

export const optionalName = createTextSchema(NAME_MAX_LENGTH);
export const requiredName = optionalName.min(1, requiredError);
export const optionalText = createTextSchema(TEXT_MAX_LENGTH);
export const requiredText = optionalText.min(1, requiredError);
export const requiredPassword = z.string().min(1, requiredError);
export const requiredEmail = z
  .string()
  .trim()
  .min(1, requiredError)
  .pipe(z.email({ error: () => t('common.validation.email') }));

/** A picked id, date or time, which is null until the user picks one. */
export const optionalChoice = z.string().nullable();
export const requiredChoice = optionalChoice.pipe(z.string(requiredError));

function findAmountError(amount: Big | null): string | undefined {
  if (amount === null) return t('common.validation.number');
  if (amount.lt(0)) return t('common.validation.negative');
  if (!amount.round(2).eq(amount)) return t('common.validation.decimalPlaces');
  if (amount.gt(MAX_AMOUNT)) return t('common.validation.tooLarge');
  return undefined;
}

export const optionalAmount = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    const amount = parseDecimalInput(text);
    const message = findAmountError(amount);
    if (message) context.addIssue({ code: 'custom', message });
    return amount?.toFixed(2) ?? null;
  });
export const requiredAmount = optionalAmount.pipe(z.string(requiredError));
export const positiveAmount = requiredAmount.refine((amount) => amount !== '0.00', {
  error: () => t('common.validation.positive'),
});
