import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldBinding } from '../../hooks/useForm';
import { SPACING } from '../../theme/tokens';
import { FieldError } from '../form/Field';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';

const BREAK_PRESETS = [
  { name: 'none', minutes: 0 },
  { name: 'halfHour', minutes: 30 },
  { name: 'hour', minutes: 60 },
] as const;

export const EntryBreakField = memo(function EntryBreakField({
  value,
  error,
  onChange,
}: FieldBinding<number>) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(BREAK_PRESETS.every(({ minutes }) => minutes !== value));

  function selectPreset(minutes: number): void {
    setIsCustom(false);
    onChange(minutes);
  }

  return (
    <>
      <Row gap="none" justify="space-between" wrap style={styles.breakRow}>
        <AppText variant="label" color="textSecondary">
          {t('timesheets.fields.break_min')}
        </AppText>
        <Row
          role="radiogroup"
          aria-label={t('timesheets.fields.break_min')}
          wrap
          style={styles.breakChips}
        >
          {BREAK_PRESETS.map(({ name, minutes }) => (
            <Chip
              key={name}
              label={t(`timesheets.form.breaks.${name}`)}
              selected={!isCustom && value === minutes}
              onPress={() => selectPreset(minutes)}
            />
          ))}
          <Chip
            label={t('timesheets.form.breaks.custom')}
            selected={isCustom}
            onPress={() => setIsCustom(true)}
          />
        </Row>
      </Row>
      {isCustom ? (
        <TextField
          label={t('timesheets.form.breakMinutes')}
          inputMode="numeric"
          maxLength={3}
          suffix="min"
          value={value ? String(value) : ''}
          error={error}
          onChange={(text) => onChange(Number(text.replace(/\D/g, '')))}
        />
      ) : (
        <FieldError error={error} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  breakRow: { marginVertical: -SPACING.xs },
  breakChips: { flexShrink: 1, columnGap: SPACING.sm, rowGap: 0 },
});
