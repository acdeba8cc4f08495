import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetupProgress } from '../../hooks/company/useCompany';
import { useSetupDismissal } from '../../hooks/company/useSetupDismissal';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';

const STEPS = [
  { name: 'has_branding', icon: Palette, route: 'CompanySettings' },
  { name: 'has_people', icon: UserPlus, route: 'PersonEditor' },
  { name: 'has_contract', icon: FileText, route: 'ContractEditor' },
  { name: 'has_location', icon: MapPin, route: 'LocationEditor' },
] as const;

/** The admin's first steps, each marked as done from the company's data. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDismissed, dismissSetup } = useSetupDismissal();
  const progress = useSetupProgress().data;
  const doneCount = STEPS.filter(({ name }) => progress?.[name]).length;
  if (!progress || isDismissed || doneCount === STEPS.length) return null;
  const progressLabel = t('company.setup.progress', { doneCount, stepCount: STEPS.length });
  return (
    <HeroCard>
      <Row align="flex-start">
        <Column gap="none" grow>
          <AppText variant="figure" role="heading">
            {t('company.setup.title')}
          </AppText>
          <AppText variant="secondary">{progressLabel}</AppText>
        </Column>
        <LinkButton label={t('company.setup.dismiss')} onPress={dismissSetup} />
      </Row>
      <ProgressBar label={progressLabel} percent={(doneCount / STEPS.length) * 100} />
      <Column gap="none" style={styles.steps}>
        {STEPS.map(({ name, icon, route }) =>
          progress[name] ? (
            <ListRow
              key={name}
              leading={<IconBadge icon={Check} tone="success" />}
              title={t(`company.setup.${name}.done`)}
            />
          ) : (
            <ListRow
              key={name}
              leading={<IconBadge icon={icon} />}
              title={t(`company.setup.${name}.title`)}
              subtitle={t(`company.setup.${name}.message`)}
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ steps: { marginVertical: -SPACING.sm } });
