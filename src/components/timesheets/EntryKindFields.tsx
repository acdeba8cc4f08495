import Big from 'big.js';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Form } from '../../hooks/useForm';
import { formatCurrency } from '../../utils/numbers';
import type { TimeEntryFormValues } from '../../utils/timeEntryForm';
import type { EntryPrice } from '../../utils/timeEntryValue';
import { FieldError } from '../form/Field';
import { DecimalField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LinkButton } from '../ui/LinkButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';

type Props = { form: Form<TimeEntryFormValues>; price: EntryPrice | null };

const KINDS = ['hourly', 'daily', 'piecework'] as const;

/** The kind follows the hours until the user chooses one. */
export function EntryKindFields({ form, price }: Props) {
  const { t } = useTranslation();
  const { value: chosenKind, error, onChange } = form.bind('kind');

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
      {chosenKind === 'piecework' && (
        <DecimalField label={t('timesheets.fields.quantity')} {...form.bind('quantity')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: { minHeight: 44, marginVertical: -12 },
  hint: { flex: 1 },
});
