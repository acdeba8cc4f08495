import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { formatInstant } from '../../utils/dateFormats';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { OpenRequestActions } from './OpenRequestActions';

type Props = { request: Schemas['DeletionRequest'] };

export function DeletionRequestRow({ request }: Props) {
  const { t } = useTranslation();
  const instant = formatInstant(request.completed_at ?? request.requested_at, useTimeZone());
  const state = request.status === 'open' ? 'open' : 'completed';
  return (
    <>
      <ListRow
        title={request.member_name}
        subtitle={t(`privacy.requests.${state}.subtitle`, { instant })}
        leading={<Avatar name={request.member_name} />}
        trailing={
          <StatusPill
            label={t(`privacy.requests.${state}.status`)}
            tone={state === 'open' ? 'warning' : 'success'}
          />
        }
      />
      {state === 'open' && <OpenRequestActions request={request} />}
    </>
  );
}
