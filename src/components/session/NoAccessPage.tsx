import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tenant } from '../../api/types';
import { useStoredMemberId } from '../../hooks/session/useStoredMemberId';
import { SessionPage } from './SessionPage';
import { UnsentItemsCard } from './UnsentItemsCard';

type Props = {
  tenant: Tenant;
  /** An account that this device has authenticated, so its unsent items may be shown. */
  email: string;
  /** Defaults to the membership that `email` last used on this device. */
  memberId?: string;
  onBack?: () => void;
  children: ReactNode;
};

export function NoAccessPage({ tenant, email, memberId, onBack, children }: Props) {
  const { t } = useTranslation();
  const storedMemberId = useStoredMemberId(tenant.code, email);
  const queueOwnerId = memberId ?? storedMemberId;
  return (
    <SessionPage
      tenant={tenant}
      title={t('session.noAccess.title')}
      subtitle={t('session.noAccess.message', { email, name: tenant.name })}
      onBack={onBack}
    >
      {queueOwnerId && <UnsentItemsCard memberId={queueOwnerId} />}
      {children}
    </SessionPage>
  );
}
