import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { label: string; onStep: (direction: -1 | 1) => void };

export function PeriodStepper({ label, onStep }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        color="textPrimary"
        label={t('common.period.previous')}
        onPress={() => onStep(-1)}
      />
      <AppText variant="label" align="center" aria-live="polite" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon={ChevronRight}
        color="textPrimary"
        label={t('common.period.next')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1, marginHorizontal: -6 },
}));
