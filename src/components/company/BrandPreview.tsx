import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tenant } from '../../api/types';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatDuration } from '../../utils/numbers';
import { BrandTheme } from '../session/BrandTheme';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { TenantLogo } from '../ui/TenantLogo';

type Props = { tenant: Pick<Tenant, 'name' | 'logo_url'>; color: string };

const SCHEMES = ['dark', 'light'] as const;
const SAMPLE_MINUTES = 24 * 60 + 30;

/** The company's name, logo and color, in both themes. */
export function BrandPreview({ tenant, color }: Props) {
  const { t } = useTranslation();
  return (
    <Row align="stretch" role="img" accessible aria-label={t('company.preview.label')}>
      {SCHEMES.map((scheme) => (
        <BrandTheme key={scheme} scheme={scheme} color={color}>
          <ThemeSample tenant={tenant} />
        </BrandTheme>
      ))}
    </Row>
  );
}

function ThemeSample({ tenant }: Pick<Props, 'tenant'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Column gap="sm" grow style={styles.page}>
      <Row gap="sm">
        <TenantLogo tenant={tenant} size={32} />
        <Column gap="none" grow>
          <AppText variant="label" numberOfLines={1}>
            {tenant.name}
          </AppText>
          <AppText variant="caption">{t(`profile.themes.${scheme}`)}</AppText>
        </Column>
      </Row>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="chip" color="brandText">
            {t('common.period.thisWeek')}
          </AppText>
          <AppText variant="heading">{formatDuration(SAMPLE_MINUTES)}</AppText>
          <ProgressBar label={t('common.period.thisWeek')} percent={60} />
        </Column>
      </HeroCard>
      <View style={styles.button}>
        <AppText variant="chip" color="onBrand" align="center">
          {t('company.preview.button')}
        </AppText>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    padding: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  button: { padding: SPACING.sm, borderRadius: RADIUS.small, backgroundColor: colors.brand },
}));
