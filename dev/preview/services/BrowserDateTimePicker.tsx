import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../src/components/layout/Sheet';
import { Button } from '../../../src/components/ui/Button';
import type { DateTimePickerProps } from '../../../src/services/types';
import { useTheme } from '../../../src/theme/ThemeProvider';

export function BrowserDateTimePicker({
  mode,
  isVisible,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  if (!isVisible) return null;
  return (
    <Sheet title={label} isVisible onClose={onCancel}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        data-testid="date-time-input"
        defaultValue={value}
        style={{ colorScheme: scheme, fontSize: 28, padding: 12 }}
      />
      <Button
        label={t('common.confirm')}
        onPress={() => onConfirm(inputRef.current?.value || value)}
      />
    </Sheet>
  );
}
