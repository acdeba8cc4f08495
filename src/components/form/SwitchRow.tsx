import { memo, type ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { ListRow } from '../ui/ListRow';
import { FieldError } from './Field';

type Props = {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  error?: string;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** A row of a ListCard. */
export const SwitchRow = memo(function SwitchRow({
  label,
  hint,
  leading,
  value,
  error,
  disabled,
  onChange,
}: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      leading={leading}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ true: colors.brand, false: colors.textSecondary }}
          thumbColor={colors.paper}
        />
      }
    >
      <FieldError error={error} />
    </ListRow>
  );
});
