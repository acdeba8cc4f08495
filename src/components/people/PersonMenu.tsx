import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useUpdateMember } from '../../hooks/members/useMembers';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { member: Schemas['Member'] };

export function PersonMenu({ member: { id, name, active, invitation_status } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const updateMember = useUpdateMember();
  const reactivateMember = () =>
    runAction(() => updateMember.mutateAsync({ id, active: true }), t('people.reactivated'));
  return (
    <MenuButton
      title={name}
      actions={[
        {
          label: t('people.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('PersonEditor', { id }),
        },
        active
          ? {
              label: t('people.deactivation.action'),
              icon: UserX,
              destructive: true,
              onPress: () => navigation.navigate('PersonDeactivation', { id }),
            }
          : { label: t('people.reactivate'), icon: UserCheck, onPress: reactivateMember },
        invitation_status !== 'accepted' && {
          label: t('privacy.anonymization.title'),
          icon: Eraser,
          destructive: true,
          onPress: () => navigation.navigate('DeletionRequestEditor', { member_id: id }),
        },
      ]}
    />
  );
}
