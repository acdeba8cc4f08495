import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/types';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = {
  name: string;
  email: string | null;
  role: Role;
  /** More pills, after the role's. */
  children?: ReactNode;
};

const LONG_NAME_LENGTH = 24;

export function PersonHero({ name, email, role, children }: Props) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Row>
        <Avatar name={name} size={52} />
        <Column gap="none" grow>
          <AppText variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'figure'} role="heading">
            {name}
          </AppText>
          {email ? (
            <AppText variant="secondary" selectable>
              {email}
            </AppText>
          ) : null}
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <StatusPill label={t(`common.roles.${role}`)} tone="brand" />
        {children}
      </Row>
    </HeroCard>
  );
}
