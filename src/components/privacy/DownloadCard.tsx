import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useMe } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineHint } from '../feedback/OfflineHint';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';

export function DownloadCard() {
  const { t } = useTranslation();
  const { tenant } = useMe();
  const isOnline = useIsOnline();
  const shareData = useShareDownload('/me/data');
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {t('privacy.download.title')}
        </AppText>
        <AppText variant="secondary">
          {t('privacy.download.text', { company: tenant.name })}
        </AppText>
      </Column>
      <Button
        label={t('privacy.download.action')}
        icon={Download}
        compact
        loading={shareData.isPending}
        disabled={!isOnline}
        onPress={() => shareData.mutate({ fileName: `prumo-${tenant.code}.json` })}
      />
      <OfflineHint />
    </Card>
  );
}
