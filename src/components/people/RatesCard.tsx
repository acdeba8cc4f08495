import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { hasRate, type Rates } from '../../utils/members';
import { formatCurrency } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/Stack';

type Props = { rates: Rates; onEdit?: () => void };

export function RatesCard({ rates, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <CardHeader
        title={t('people.rates.title')}
        action={onEdit && { label: t('people.rates.change'), onPress: onEdit }}
      />
      <Column style={styles.figures}>
        <FigureRow>
          <RateFigure label={t('people.rates.hourly')} rate={rates.hourly_rate} />
          <RateFigure label={t('people.rates.daily')} rate={rates.daily_rate} />
        </FigureRow>
      </Column>
    </ListCard>
  );
}

function RateFigure({ label, rate }: { label: string; rate: string | null }) {
  const { t } = useTranslation();
  return (
    <Column gap="none" accessible>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="figure" color={hasRate(rate) ? 'textPrimary' : 'textSecondary'}>
        {hasRate(rate) ? formatCurrency(rate) : t('people.rates.none')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: SPACING.md } });
