import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { Notice } from '../../components/feedback/Notice';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconBadge } from '../../components/ui/IconBadge';
import { Column, Row } from '../../components/ui/Stack';
import type { ScreenProps } from '../../navigation/types';
import { useMemberQueueItems } from '../../offline/useQueue';
import { useRuntime } from '../../runtime';
import { SPACING } from '../../theme/tokens';
import { describeSaveDate, formatUnsentItems } from '../../utils/unsentItems';

type Props = ScreenProps<'UnsentItems'>;

export function UnsentItemsScreen({ route }: Props) {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { showToast } = useFeedback();
  const items = useMemberQueueItems(route.params.memberId);

  function shareItems(): void {
    files
      .shareText({ text: formatUnsentItems(items), fileName: t('session.unsent.fileName') })
      .catch(() => showToast(t('common.errors.unexpected'), 'danger'));
  }

  return (
    <Screen
      title={t('session.unsent.title')}
      footer={
        <Button
          label={t('session.unsent.share')}
          icon={Share2}
          disabled={items.length === 0}
          onPress={shareItems}
        />
      }
    >
      <GroupedList
        items={items}
        getItemKey={(item) => item.clientId}
        header={<Notice message={t('session.unsent.message')} />}
        renderRow={(item) => (
          <Row align="flex-start" style={styles.row}>
            <IconBadge icon={CloudUpload} tone="warning" />
            <Column gap="none" grow>
              <AppText selectable>{item.summary}</AppText>
              <AppText variant="secondary">{describeSaveDate(item)}</AppText>
            </Column>
          </Row>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
