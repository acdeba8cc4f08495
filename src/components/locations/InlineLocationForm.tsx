import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useLocationForm } from '../../hooks/locations/useLocationForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { FieldError } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { LocationFields } from './LocationFields';

type Props = {
  /** The parent form's validation error. */
  error: string | undefined;
  onSaved: (location: Schemas['Location']) => void;
  onCancel: () => void;
};

/** Adds a location without leaving the form that needs it. */
export function InlineLocationForm({ error, onSaved, onCancel }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { confirm } = useFeedback();
  const form = useLocationForm(undefined, onSaved);

  async function confirmCancel(): Promise<void> {
    const shouldDiscard =
      !form.isDirty ||
      (await confirm({
        title: t('locations.draft.discardTitle'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discard'),
        destructive: true,
      }));
    if (shouldDiscard) onCancel();
  }

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('locations.create')}
      </AppText>
      <FieldError error={error} />
      <LocationFields form={form} />
      {form.error && <Notice tone="danger" message={form.error} />}
      <Row gap="sm">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          compact
          grow
          onPress={confirmCancel}
        />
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
