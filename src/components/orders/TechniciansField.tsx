import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberOptions } from '../../hooks/members/useMemberOptions';
import type { FieldBinding } from '../../hooks/useForm';
import { QueryFallback } from '../feedback/QueryView';
import { SelectField } from '../form/SelectField';
import { OptionSheet } from '../pickers/OptionSheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';

export function TechniciansField({ value: memberIds, error, onChange }: FieldBinding<string[]>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useMemberOptions();
  const members = (query.data ?? []).filter(({ id, active }) => active || memberIds.includes(id));
  const selectedNames = members.filter(({ id }) => memberIds.includes(id)).map(({ name }) => name);
  const options = [
    ...members.filter(({ role }) => role === 'provider'),
    ...members.filter(({ role }) => role !== 'provider'),
  ].map((member) => ({
    id: member.id,
    title: member.name,
    subtitle: t(`common.roles.${member.role}`),
    leading: <Avatar name={member.name} />,
  }));
  const close = () => setIsOpen(false);

  function toggleMember(memberId: string | null): void {
    if (memberId === null) return;
    const otherIds = memberIds.filter((id) => id !== memberId);
    onChange(memberIds.includes(memberId) ? otherIds : [...otherIds, memberId]);
  }

  return (
    <>
      <SelectField
        label={t('orders.fields.technicians')}
        hint={t('orders.fields.techniciansHint')}
        error={error}
        optional
        icon={Users}
        valueLabel={selectedNames.join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('orders.fields.technicians')}
        isVisible={isOpen}
        options={options}
        selectedIds={memberIds}
        fallback={query.data === undefined && <QueryFallback query={query} />}
        footer={<Button label={t('common.done')} onPress={close} />}
        onSelect={toggleMember}
        onClose={close}
      />
    </>
  );
}
