import Big from 'big.js';
import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldBinding } from '../../hooks/useForm';
import { SIZES, SPACING } from '../../theme/tokens';
import { formatCurrency } from '../../utils/numbers';
import type { TimeEntryFormValues } from '../../utils/timeEntryForm';
import type { EntryPrice } from '../../utils/timeEntryValue';
import { FieldError } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LinkButton } from '../ui/LinkButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';

type Props = FieldBinding<TimeEntryFormValues['kind']> & { price: EntryPrice | null };

const KINDS = ['hourly', 'daily', 'piecework'] as const;

/** The kind follows the hours until the user chooses one. */
export const EntryKindField = memo(function EntryKindField({
  value: chosenKind,
  error,
  onChange,
  price,
}: Props) {
  const { t } = useTranslation();

  function getHint(): string {
    if (!price) return t(chosenKind ? 'timesheets.form.chosenKind' : 'timesheets.form.kindOnSave');
    if (Big(price.rate).eq(0)) return t(`timesheets.form.missingRate.${price.kind}`);
    const rate = t(`timesheets.rates.${price.kind}`, { rate: formatCurrency(price.rate) });
    return !chosenKind && price.kind === 'daily' ? t('timesheets.form.automaticDaily') : rate;
  }

  return (
    <>
      <SegmentedControl
        label={t('timesheets.fields.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`timesheets.kinds.${kind}`) }))}
        value={chosenKind ?? price?.kind ?? 'automatic'}
        onChange={(value) => onChange(KINDS.find((kind) => kind === value) ?? null)}
      />
      {error ? (
        <FieldError error={error} />
      ) : (
        <Row gap="sm" style={styles.hintRow}>
          <Icon icon={Info} size={14} />
          <AppText variant="secondary" style={styles.hint}>
            {getHint()}
          </AppText>
          {chosenKind && (
            <LinkButton label={t('timesheets.form.automatic')} onPress={() => onChange(null)} />
          )}
        </Row>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  hintRow: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.md },
  hint: { flex: 1, paddingVertical: SPACING.md },
});
