import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useMember } from '../../hooks/members/useMembers';
import { RecordLoader } from '../layout/RecordLoader';

type Props = { id: string; title: string; children: (member: Schemas['Member']) => ReactNode };

export function MemberLoader({ id, title, children }: Props) {
  return (
    <RecordLoader title={title} query={useMember(id)}>
      {children}
    </RecordLoader>
  );
}
