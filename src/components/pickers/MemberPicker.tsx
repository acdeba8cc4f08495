import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberOptions } from '../../hooks/members/useMemberOptions';
import { Avatar } from '../ui/Avatar';
import { Picker, type RecordPickerProps } from './Picker';

/** A filter lists every member; a form lists the active ones. */
export const MemberPicker = memo(function MemberPicker({
  label,
  ...pickerProps
}: RecordPickerProps) {
  const { t } = useTranslation();
  const query = useMemberOptions();
  const options = (query.data ?? [])
    .filter(
      (member) =>
        member.active || pickerProps.variant === 'chip' || member.id === pickerProps.value,
    )
    .map((member) => ({
      id: member.id,
      title: member.name,
      subtitle: t(`common.roles.${member.role}`),
      leading: <Avatar name={member.name} />,
    }));
  return (
    <Picker
      label={label ?? t('common.person')}
      icon={User}
      options={options}
      query={query}
      {...pickerProps}
    />
  );
});
