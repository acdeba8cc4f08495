import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { getMemberStatus } from '../../utils/members';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = { member: Schemas['Member'] };

export function PersonOverview({ member }: Props) {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return (
    <HeroCard>
      <Row>
        <Avatar name={member.name} size={56} />
        <Column gap="none" grow>
          <AppText variant="figure" role="heading">
            {member.name}
          </AppText>
          {member.email ? (
            <AppText variant="secondary" selectable>
              {member.email}
            </AppText>
          ) : null}
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <StatusPill label={t(`common.roles.${member.role}`)} tone="brand" />
        {member.kind && <StatusPill label={t(`people.kinds.${member.kind}`)} tone="neutral" />}
        {member.paid_through_payroll && (
          <StatusPill label={t('people.fields.payroll')} tone="neutral" />
        )}
        {status && <StatusPill {...status} />}
      </Row>
    </HeroCard>
  );
}
