import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Touchable } from '../../components/ui/Touchable';
import { useRole } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';

const COMMON_TOPICS = [
  'offline',
  'dailyRate',
  'nightWork',
  'correction',
  'location',
  'lostPhone',
] as const;
const ADMIN_TOPICS = ['invitation', 'rates', 'deactivation', 'deletion'] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const topics = isAdmin ? [...ADMIN_TOPICS, ...COMMON_TOPICS] : COMMON_TOPICS;
  const [openTopic, setOpenTopic] = useState<string | undefined>(topics[0]);
  return (
    <Screen title={t('profile.help.title')}>
      <ScrollBody refreshable={false}>
        <ListCard>
          {topics.map((topic) => {
            const isOpen = topic === openTopic;
            return (
              <View key={topic}>
                <Touchable
                  aria-expanded={isOpen}
                  onPress={() => setOpenTopic(isOpen ? undefined : topic)}
                >
                  <ListRow
                    title={t(`profile.help.${topic}.question`)}
                    trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} />}
                  />
                </Touchable>
                {isOpen && (
                  <AppText color="textSecondary" style={styles.answer}>
                    {t(`profile.help.${topic}.answer`)}
                  </AppText>
                )}
              </View>
            );
          })}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: SPACING.lg } });
