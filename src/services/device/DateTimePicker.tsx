import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import type { DateTimePickerProps } from '../types';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  isVisible,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  // Noon and a fixed recent date keep the phone's daylight-saving gaps out of the value.
  const date = useMemo(
    () => dayjs(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`).toDate(),
    [mode, value],
  );
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={date}
      is24Hour
      // iOS takes its clock format from the locale; en-GB is English with 24 hours.
      locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      // The library detects the home indicator from a fixed list of screen sizes.
      modalStyleIOS={{ marginBottom: Math.max(insets.bottom, SPACING.md) }}
      modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
      confirmTextIOS={t('common.confirm')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={(pickedDate) => onConfirm(dayjs(pickedDate).format(FORMATS[mode]))}
      onCancel={onCancel}
    />
  );
}
