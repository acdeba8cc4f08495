import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { AuditBadge } from '../../components/audit/AuditBadge';
import { AuditChanges } from '../../components/audit/AuditChanges';
import { Notice } from '../../components/feedback/Notice';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { Column, Row } from '../../components/ui/Stack';
import { useAuditLog } from '../../hooks/audit/useAuditLogs';
import { useMe } from '../../hooks/session/useMe';
import { openRecord } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/types';
import { formatInstant } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';

type Props = ScreenProps<'AuditLogDetail'>;

export function AuditLogDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('audit.detailTitle')} query={useAuditLog(route.params.id)}>
      {(row) => <AuditLogDetail row={row} />}
    </RecordLoader>
  );
}

function AuditLogDetail({ row }: { row: Schemas['AuditLogDetail'] }) {
  const { t } = useTranslation();
  const { role, tenant } = useMe();
  const { link } = row;
  return (
    <Screen
      title={t('audit.detailTitle')}
      footer={link && <Button label={t('audit.open')} onPress={() => openRecord(link, role)} />}
    >
      <ScrollBody>
        <HeroCard>
          <Row align="flex-start">
            <AuditBadge row={row} />
            <Column gap="xs" grow>
              <AppText variant="heading">{row.sentence}</AppText>
              <AppText variant="secondary">
                {joinDetails(row.owner_name, formatInstant(row.at, tenant.time_zone))}
              </AppText>
            </Column>
          </Row>
        </HeroCard>
        {!link && <Notice message={t('audit.deleted')} />}
        <AuditChanges row={row} />
      </ScrollBody>
    </Screen>
  );
}
