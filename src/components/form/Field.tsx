import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { useScrollTarget } from './FieldScrollContext';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Shares the width of a `<Row align="flex-start">`. */
  grow?: boolean;
};

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  optional,
  grow,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <AppText variant="label" color="textSecondary">
        {label}
        {optional && <AppText variant="secondary"> ({t('common.optional')})</AppText>}
      </AppText>
      {children}
      <FieldError error={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

export function FieldError({ error }: { error?: string }) {
  const viewRef = useScrollTarget('fieldError', Boolean(error));
  if (!error) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <AppText variant="secondary" color="danger" role="alert" aria-live="polite">
        {error}
      </AppText>
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  grow: { flex: 1 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: { borderColor: colors.brandText },
  invalidBox: { borderColor: colors.danger },
}));
