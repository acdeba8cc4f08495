import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useCategoryNames } from '../../hooks/finance/useLedger';
import type { FieldBinding } from '../../hooks/useForm';
import { matchesSearch } from '../../utils/text';
import { TextField } from '../form/TextField';
import { Chip, ChipRow } from '../ui/Chip';

type Props = FieldBinding<string> & { type: Schemas['TransactionType'] };

const MAX_SUGGESTION_COUNT = 10;
const COMMON_CATEGORIES = {
  in: ['services', 'sales', 'capital'],
  out: ['materials', 'fuel', 'taxes', 'rent', 'payroll'],
} as const;

/** Free text that suggests the categories already used, then common ones. */
export function CategoryField({ type, ...binding }: Props) {
  const { t } = useTranslation();
  const commonNames = COMMON_CATEGORIES[type].map((key) => t(`finance.categories.${key}`));
  const names = [...new Set([...useCategoryNames(type), ...commonNames])];
  const suggestions = names.includes(binding.value)
    ? names
    : names.filter((name) => matchesSearch(name, binding.value));
  return (
    <>
      <TextField label={t('finance.fields.category')} {...binding} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === binding.value}
              onPress={() => binding.onChange(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
