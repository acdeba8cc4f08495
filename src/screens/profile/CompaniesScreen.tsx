import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tenant } from '../../api/types';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { BrandTheme } from '../../components/session/BrandTheme';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { StatusPill } from '../../components/ui/StatusPill';
import { TenantLogo } from '../../components/ui/TenantLogo';
import { useOwnCompanies } from '../../hooks/profile/useProfile';
import { useMe } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'Companies'>;

export function CompaniesScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const currentCode = useMe().tenant.code;

  function renderCompany(tenant: Tenant): ReactNode {
    const isCurrent = tenant.code === currentCode;
    return (
      <BrandTheme key={tenant.code} color={tenant.primary_color}>
        <ListRow
          leading={<TenantLogo tenant={tenant} size={42} />}
          title={tenant.name}
          subtitle={tenant.domain ?? tenant.code}
          trailing={
            isCurrent ? (
              <StatusPill label={t('profile.companies.current')} tone="success" />
            ) : undefined
          }
          onPress={
            isCurrent
              ? undefined
              : () => navigation.navigate('OpenCompany', { company: tenant.code })
          }
        />
      </BrandTheme>
    );
  }

  return (
    <Screen
      title={t('profile.companies.title')}
      footer={
        <Button
          label={t('session.invitation.open')}
          icon={MailOpen}
          variant="secondary"
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      }
    >
      <ScrollBody>
        <QueryView query={useOwnCompanies()}>
          {(companies) => (
            <>
              <ListCard>{companies.map(renderCompany)}</ListCard>
              <AppText variant="secondary">{t('profile.companies.message')}</AppText>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
