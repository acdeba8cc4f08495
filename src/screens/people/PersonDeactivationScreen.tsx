import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { OfflineHint } from '../../components/feedback/OfflineHint';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MemberLoader } from '../../components/people/MemberLoader';
import { OutstandingWork } from '../../components/people/OutstandingWork';
import { PersonOverview } from '../../components/people/PersonOverview';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useDeactivationPreview, useUpdateMember } from '../../hooks/members/useMembers';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'PersonDeactivation'>;

export function PersonDeactivationScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const isOnline = useIsOnline();
  const { id } = route.params;
  const preview = useDeactivationPreview(id);
  const updateMember = useUpdateMember();

  async function deactivateMember(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.deactivation.confirmTitle', { name }),
      message: t('people.deactivation.confirmMessage'),
      confirmLabel: t('people.deactivation.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const isDone = await runAction(
      () => updateMember.mutateAsync({ id, active: false }),
      t('people.deactivation.done'),
    );
    if (isDone) navigation.goBack();
  }

  return (
    <MemberLoader id={id} title={t('people.deactivation.title')}>
      {(member) => (
        <Screen
          title={t('people.deactivation.title')}
          footer={
            <>
              <Button
                label={t('people.deactivation.action')}
                icon={UserX}
                variant="danger"
                loading={updateMember.isPending}
                disabled={!isOnline || !preview.data}
                onPress={() => deactivateMember(member.name)}
              />
              <OfflineHint />
            </>
          }
        >
          <ScrollBody>
            <PersonOverview member={member} />
            <AppText color="textSecondary">{t('people.deactivation.message')}</AppText>
            <QueryView query={preview}>
              {(data) => <OutstandingWork memberId={id} preview={data} />}
            </QueryView>
          </ScrollBody>
        </Screen>
      )}
    </MemberLoader>
  );
}
