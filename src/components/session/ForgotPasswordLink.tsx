import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RootStackParamList } from '../../navigation/types';
import { SPACING } from '../../theme/tokens';
import { LinkButton } from '../ui/LinkButton';
import { Row } from '../ui/Stack';

export function ForgotPasswordLink(params: RootStackParamList['PasswordReset']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="flex-end" style={styles.row}>
      <LinkButton
        label={t('session.signIn.forgot')}
        onPress={() => navigation.navigate('PasswordReset', params)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -SPACING.sm } });
