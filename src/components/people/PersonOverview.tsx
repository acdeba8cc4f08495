import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { getMemberStatus } from '../../utils/members';
import { StatusPill } from '../ui/StatusPill';
import { PersonHero } from './PersonHero';

type Props = { member: Schemas['Member'] };

export function PersonOverview({ member }: Props) {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return (
    <PersonHero name={member.name} email={member.email} role={member.role}>
      {member.kind && <StatusPill label={t(`people.kinds.${member.kind}`)} tone="neutral" />}
      {member.paid_through_payroll && (
        <StatusPill label={t('people.fields.payroll')} tone="neutral" />
      )}
      {status && <StatusPill {...status} />}
    </PersonHero>
  );
}
