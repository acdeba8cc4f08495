import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useChangeInvitation } from '../../hooks/members/useMembers';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getOpenInvitationStatus } from '../../utils/members';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

type Props = { member: Schemas['Member'] };

export function InvitationCard({ member }: Props) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const isOnline = useIsOnline();
  const changeInvitation = useChangeInvitation(member.id);
  const status = getOpenInvitationStatus(member);
  if (!status) return null;
  const isValid = status === 'sending' || status === 'sent';
  const isDisabled = !isOnline || changeInvitation.isPending;

  async function revokeInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.invitation.revokeTitle'),
      message: t('people.invitation.revokeMessage'),
      confirmLabel: t('people.invitation.revoke'),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(
        () => changeInvitation.mutateAsync('revoke'),
        t('people.invitation.revokedToast'),
      );
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {t('people.invitation.title')}
        </AppText>
        <AppText variant="secondary">{t(`people.invitation.${status}`)}</AppText>
      </Column>
      <Row gap="sm" wrap>
        <Button
          label={t(`people.invitation.${status === 'revoked' ? 'send' : 'resend'}`)}
          icon={Send}
          compact
          disabled={isDisabled}
          onPress={() =>
            runAction(
              () => changeInvitation.mutateAsync('resend'),
              t('people.invitation.sentToast'),
            )
          }
        />
        {isValid && (
          <Button
            label={t('people.invitation.revoke')}
            variant="danger"
            compact
            disabled={isDisabled}
            onPress={revokeInvitation}
          />
        )}
      </Row>
      <OfflineHint />
    </Card>
  );
}
