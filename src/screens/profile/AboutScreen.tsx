import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PrumoMark } from '../../components/session/PrumoMark';
import { AppText } from '../../components/ui/AppText';
import { ListCard } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Column } from '../../components/ui/Stack';
import { useMe } from '../../hooks/session/useMe';
import { useRuntime } from '../../runtime';
import { SPACING } from '../../theme/tokens';
import { extractHost } from '../../utils/companyLinks';

export function AboutScreen() {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().services;
  const { tenant } = useMe();
  return (
    <Screen title={t('profile.about.title')}>
      <ScrollBody refreshable={false}>
        <Column align="center" gap="sm" style={styles.heading}>
          <PrumoMark size={88} />
          <AppText variant="title" role="heading">
            Prumo
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('session.tenantEntry.title')}
          </AppText>
        </Column>
        <ListCard>
          <DetailRow
            label={t('profile.about.version')}
            value={Constants.expoConfig?.version ?? '–'}
          />
          <DetailRow label={t('profile.about.companyCode')} value={tenant.code} />
          <DetailRow label={t('profile.about.server')} value={extractHost(apiUrl)} />
        </ListCard>
        <AppText variant="secondary">{t('profile.about.notice')}</AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.xl } });
