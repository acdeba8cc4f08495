import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '../../hooks/session/useMe';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { SPACING } from '../../theme/tokens';
import { convertToZone } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import { NotificationBell } from '../notifications/NotificationBell';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { TenantLogo } from '../ui/TenantLogo';

function getPartOfDay(timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const { time } = convertToZone(Date.now(), timeZone);
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, tenant } = useMe();
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" style={styles.header}>
      {!isNarrow && <TenantLogo tenant={tenant} size={42} />}
      <Column gap="none" grow style={styles.text}>
        <AppText variant="secondary" numberOfLines={1}>
          {tenant.name}
        </AppText>
        <AppText variant="figure" role="heading" numberOfLines={2} style={styles.greeting}>
          {t(`home.greeting.${getPartOfDay(tenant.time_zone)}`, { name: getFirstName(name) })}
        </AppText>
      </Column>
      <IconButton
        icon={Sparkles}
        filled
        label={t('home.assistant')}
        onPress={() => navigation.navigate('Assistant')}
      />
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { marginLeft: 2 },
  greeting: { fontSize: 20, lineHeight: 24 },
});
