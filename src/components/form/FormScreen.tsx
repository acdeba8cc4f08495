import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormState } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';

type Props = {
  title: string;
  form: FormState;
  submitLabel?: string;
  /** Shows the submit button in the danger color. */
  destructive?: boolean;
  /** The outcome of saving, shown beside the button. */
  summary?: ReactNode;
  actions?: ReactNode;
  /** For forms that save to the offline queue. */
  worksOffline?: boolean;
  children: ReactNode;
};

const ignoreBack = () => {};

/** An editor: fields that scroll, the submit button at the bottom, and a question before leaving. */
export function FormScreen({
  title,
  form,
  submitLabel,
  destructive,
  summary,
  actions,
  worksOffline,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const canSubmit = useIsOnline() || worksOffline;

  usePreventRemove(form.isDirty && !form.isSubmitting, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // Leaving during a save would lose the form if it fails, and close a second screen if it succeeds.
  const handleBack = form.isSubmitting ? ignoreBack : undefined;
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !form.isSubmitting }),
    [navigation, form.isSubmitting],
  );

  const footer = (
    <>
      {form.error && <Notice tone="danger" message={form.error} />}
      <Row>
        {summary ? (
          <Column gap="none" grow>
            {summary}
          </Column>
        ) : null}
        <Column grow>
          <Button
            label={submitLabel ?? t('common.save')}
            variant={destructive ? 'danger' : 'primary'}
            loading={form.isSubmitting}
            disabled={!canSubmit}
            onPress={form.submit}
          />
        </Column>
      </Row>
      {!canSubmit && <OfflineHint />}
    </>
  );
  return (
    <Screen title={title} isEditor actions={actions} footer={footer} onBack={handleBack}>
      <ScrollBody refreshable={false} submitCount={form.submitCount}>
        {children}
      </ScrollBody>
    </Screen>
  );
}
