import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { PagedQuery } from '../../hooks/api/usePagedQuery';
import { QueryFallback } from '../feedback/QueryView';
import { FieldError, type FieldProps } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { Chip } from '../ui/Chip';
import { DetailRow } from '../ui/DetailRow';
import { OptionSheet, type Option } from './OptionSheet';

/** What a picker for one record type, such as ContractPicker, passes through. */
export type RecordPickerProps = Omit<FieldProps, 'label'> & {
  label?: string;
  /** `field` for a form, `row` inside a ListCard, `chip` for a filter. */
  variant?: 'field' | 'row' | 'chip';
  value: string | null | undefined;
  /** The label of a stored value that may no longer be among the options. */
  valueLabel?: string | null;
  onChange: (id: string | null) => void;
};

type Props = RecordPickerProps & {
  label: string;
  icon?: LucideIcon;
  options: Option[];
  /** The choice that clears an optional value. */
  noneLabel?: string;
  /** The query behind `options`, for its loading, offline and error states. */
  query?: PagedQuery<unknown>;
  /** A button under the options. */
  renderFooter?: (close: () => void) => ReactNode;
};

export function Picker({
  variant = 'field',
  value,
  valueLabel,
  onChange,
  icon,
  options,
  noneLabel,
  query,
  renderFooter,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error, optional } = fieldProps;
  const selectedLabel = value
    ? (options.find((option) => option.id === value)?.title ?? valueLabel ?? undefined)
    : undefined;
  const optionalLabel = optional ? (noneLabel ?? t('common.none')) : undefined;
  const closeSheet = () => setIsOpen(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(id: string | null): void {
    closeSheet();
    onChange(id);
  }

  return (
    <>
      {variant === 'field' && (
        <SelectField {...fieldProps} icon={icon} valueLabel={selectedLabel} onPress={openSheet} />
      )}
      {variant === 'chip' && (
        <Chip
          label={selectedLabel ?? label}
          selected={Boolean(value)}
          opensPicker
          onPress={openSheet}
        />
      )}
      {variant === 'row' && (
        <View style={error ? { paddingBottom: 8 } : undefined}>
          <DetailRow
            icon={icon}
            label={label}
            value={selectedLabel ?? optionalLabel ?? t('common.select')}
            valueColor={selectedLabel ? 'textPrimary' : 'textSecondary'}
            onPress={openSheet}
          />
          <FieldError error={error} />
        </View>
      )}
      <OptionSheet
        title={label}
        isVisible={isOpen}
        options={options}
        selectedIds={[value]}
        noneLabel={variant === 'chip' ? t('common.all') : optionalLabel}
        fallback={query && query.data === undefined && <QueryFallback query={query} />}
        footer={renderFooter?.(closeSheet)}
        onSelect={handleSelect}
        onClose={closeSheet}
      />
    </>
  );
}
