import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useCreateDownloadGrant } from '../../hooks/privacy/useDownloadGrant';
import { useMe } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requiredPassword } from '../../utils/validation';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { PasswordField } from '../form/PasswordField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';

type Props = { companyCount: number };

const schema = z.object({ password: requiredPassword });

export function DownloadCard({ companyCount }: Props) {
  const { t } = useTranslation();
  const { tenant } = useMe();
  const shareData = useShareDownload('/me/data');

  function shareFile(grant?: string): void {
    shareData.mutate({ query: { grant }, fileName: `${t('privacy.download.fileName')}.json` });
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {t('privacy.download.title')}
        </AppText>
        <AppText variant="secondary">
          {t('privacy.download.text', { count: companyCount, company: tenant.name })}
        </AppText>
      </Column>
      {companyCount > 1 ? (
        // The key clears the password once a download starts.
        <GrantForm
          key={shareData.submittedAt}
          isDownloading={shareData.isPending}
          onGrant={shareFile}
        />
      ) : (
        <DownloadButton loading={shareData.isPending} onPress={() => shareFile()} />
      )}
      <OfflineHint />
    </Card>
  );
}

type GrantFormProps = { isDownloading: boolean; onGrant: (grant: string) => void };

/** A session opens one company, so the data of the others needs the password. */
function GrantForm({ isDownloading, onGrant }: GrantFormProps) {
  const { t } = useTranslation();
  const createGrant = useCreateDownloadGrant();
  const form = useForm({
    schema,
    initialValues: { password: '' },
    onSubmit: async (body) => onGrant((await createGrant.mutateAsync(body)).grant),
  });
  const password = form.bind('password');
  return (
    <>
      <PasswordField
        label={t('privacy.download.password')}
        onSubmitEditing={form.submit}
        {...password}
      />
      {form.error && !password.error && <Notice tone="danger" message={form.error} />}
      <DownloadButton loading={form.isSubmitting || isDownloading} onPress={form.submit} />
    </>
  );
}

function DownloadButton(props: { loading: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('privacy.download.action')}
      icon={Download}
      compact
      disabled={!isOnline}
      {...props}
    />
  );
}
