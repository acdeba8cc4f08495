import ImageUp from 'lucide-react-native/icons/image-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '../../api/errors';
import { useSetLogo } from '../../hooks/company/useCompany';
import { useMe } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../runtime';
import { useFeedback } from '../feedback/FeedbackContext';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

const LOGO_MAX_BYTES = 2 * 1024 * 1024;

/** Saves at once, apart from the form around it. */
export function LogoField() {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { confirm, runAction, showToast } = useFeedback();
  const { tenant } = useMe();
  const isOnline = useIsOnline();
  const setLogo = useSetLogo();
  const [error, setError] = useState<string>();

  async function uploadLogo(): Promise<void> {
    setError(undefined);
    try {
      const file = await files.pickImage();
      if (!file) return;
      if (file.size > LOGO_MAX_BYTES) return setError(t('company.logo.tooLarge'));
      await setLogo.mutateAsync(file);
      showToast(t('company.logo.saved'));
    } catch (cause) {
      const { fields, message } = convertToApiError(cause);
      setError(fields.file?.[0] ?? message);
    }
  }

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('company.logo.removeTitle'),
      message: t('company.logo.removeMessage'),
      confirmLabel: t('company.logo.remove'),
      destructive: true,
    });
    if (isConfirmed) await runAction(() => setLogo.mutateAsync(null), t('company.logo.removed'));
  }

  return (
    <Field label={t('company.logo.label')} hint={t('company.logo.hint')} error={error}>
      <Row gap="sm" wrap>
        <Button
          label={t('company.logo.choose')}
          icon={ImageUp}
          variant="secondary"
          compact
          loading={setLogo.isPending}
          disabled={!isOnline}
          onPress={uploadLogo}
        />
        {tenant.logo_url && (
          <Button
            label={t('company.logo.remove')}
            variant="danger"
            compact
            disabled={!isOnline || setLogo.isPending}
            onPress={removeLogo}
          />
        )}
      </Row>
    </Field>
  );
}
