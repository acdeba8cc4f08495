import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

/** `inset` fits the button into a card's first line of text. */
type Props = { inset?: boolean };

export function FinanceSettingsButton({ inset }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={inset && styles.inset}>
      <IconButton
        icon={Settings2}
        color="textSecondary"
        label={t('finance.settings.title')}
        onPress={() => navigation.navigate('FinanceSettings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { margin: -SPACING.md } });
