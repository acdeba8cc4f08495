import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useCustomerRequests,
  useCustomerRequestSummary,
} from '../../hooks/requests/useCustomerRequests';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { LinkButton } from '../ui/LinkButton';
import { Column, Row } from '../ui/Stack';
import { CustomerRequestRow } from './CustomerRequestRow';

const PREVIEW_COUNT = 3;

export function NewRequestsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useCustomerRequestSummary();
  const newCount = summaryQuery.data?.new_count;
  const requests = useCustomerRequests({ status: 'new', limit: PREVIEW_COUNT }).data ?? [];
  return (
    <HeroCard>
      <Row align="flex-start">
        <Column gap="none" grow>
          <AppText variant="secondary" role="heading">
            {t('requests.home.title')}
          </AppText>
          <AppText variant="headline">{newCount ?? '–'}</AppText>
          {newCount === 0 && <AppText variant="secondary">{t('requests.home.empty')}</AppText>}
          {newCount === undefined && summaryQuery.isError && (
            <AppText variant="secondary" color="danger">
              {t('common.states.failed.title')}
            </AppText>
          )}
        </Column>
        <LinkButton
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('CustomerRequests')}
        />
      </Row>
      {requests.length > 0 && (
        <View style={styles.rows}>
          {requests.map((request) => (
            <View key={request.id}>
              <Divider />
              <CustomerRequestRow request={request} />
            </View>
          ))}
        </View>
      )}
      <Button
        label={t('requests.create')}
        icon={Plus}
        onPress={() => navigation.navigate('CustomerRequestEditor')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -SPACING.sm } });
