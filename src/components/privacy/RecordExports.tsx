import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { memberId: string; memberName: string };

const RECORD_TYPES = ['time', 'payment'] as const;

/** The records that an employer keeps, which an admin exports before an anonymization. */
export function RecordExports(props: Props) {
  return (
    <Row gap="sm" wrap>
      {RECORD_TYPES.map((recordType) => (
        <ExportButton key={recordType} recordType={recordType} {...props} />
      ))}
    </Row>
  );
}

type ExportButtonProps = Props & { recordType: (typeof RECORD_TYPES)[number] };

function ExportButton({ memberId, memberName, recordType }: ExportButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareRecords = useShareDownload(`/members/{id}/${recordType}-records`);
  const label = t(`privacy.requests.records.${recordType}`);
  return (
    <Button
      label={label}
      icon={Download}
      variant="secondary"
      compact
      grow
      loading={shareRecords.isPending}
      disabled={!isOnline}
      onPress={() => shareRecords.mutate({ id: memberId, fileName: `${label} ${memberName}.csv` })}
    />
  );
}
