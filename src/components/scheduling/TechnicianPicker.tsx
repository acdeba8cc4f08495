import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { useMemberOptions } from '../../hooks/members/useMemberOptions';
import { useAvailability } from '../../hooks/scheduling/useShifts';
import type { FieldBinding } from '../../hooks/useForm';
import { formatTimeRange } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { Picker } from '../pickers/Picker';
import { Avatar } from '../ui/Avatar';
import { StatusPill } from '../ui/StatusPill';
import { ConflictBanner } from './ConflictBanner';

type Props = FieldBinding<string | null> & {
  instants: { starts_at: string; ends_at: string };
  ignoredShiftId: string | undefined;
  showsConflict: boolean;
};

/** Lists providers first, and those who are free between `instants` before those who are not. */
export function TechnicianPicker({ instants, ignoredShiftId, showsConflict, ...binding }: Props) {
  const { t } = useTranslation();
  const query = useMemberOptions();
  const availability = useAvailability({ ...instants, ignored_shift_id: ignoredShiftId }).data;
  const conflicts = new Map(availability?.conflicts.map((row) => [row.member_id, row]));
  const members = (query.data ?? [])
    .filter(({ id, active }) => active || id === binding.value)
    .map((member) => ({ ...member, conflict: conflicts.get(member.id) }))
    .sort(
      (first, second) =>
        Number(second.role === 'provider') - Number(first.role === 'provider') ||
        Number(!!first.conflict) - Number(!!second.conflict),
    );
  const providers = members.filter(({ role }) => role === 'provider');
  const freeCount = providers.filter(({ conflict }) => !conflict).length;
  const selectedConflict = binding.value ? conflicts.get(binding.value) : undefined;

  const options = members.map(({ id, name, role, conflict }) => ({
    id,
    title: name,
    subtitle: conflict
      ? joinDetails(formatTimeRange(conflict), conflict.location_name)
      : t(`common.roles.${role}`),
    leading: <Avatar name={name} />,
    trailing: availability && (
      <StatusPill
        label={conflict ? t('calendar.availability.busy') : t('calendar.availability.free')}
        tone={conflict ? 'danger' : 'success'}
      />
    ),
  }));
  return (
    <>
      <Picker
        label={t('calendar.technician')}
        hint={
          availability && providers.length > 0
            ? t('calendar.availability.summary', { freeCount, totalCount: providers.length })
            : undefined
        }
        icon={User}
        options={options}
        query={query}
        {...binding}
      />
      {showsConflict && selectedConflict && <ConflictBanner conflict={selectedConflict} />}
    </>
  );
}
