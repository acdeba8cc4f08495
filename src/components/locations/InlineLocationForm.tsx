import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useLocationForm } from '../../hooks/locations/useLocationForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { LocationFields } from './LocationFields';

type Props = { onSaved: (location: Schemas['Location']) => void; onCancel: () => void };

/** Adds a location without leaving the form that needs it. */
export function InlineLocationForm({ onSaved, onCancel }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useLocationForm(undefined, onSaved);
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('locations.create')}
      </AppText>
      <LocationFields form={form} />
      {form.error && <Notice tone="danger" message={form.error} />}
      <Row gap="sm">
        <Button label={t('common.cancel')} variant="secondary" compact grow onPress={onCancel} />
        <Button
          label={t('locations.save')}
          compact
          grow
          loading={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submit}
        />
      </Row>
      <OfflineHint />
    </Card>
  );
}
