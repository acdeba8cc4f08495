import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useForm } from '../../hooks/useForm';
import { useRuntime } from '../../runtime';
import { setTenant } from '../../state/tenantSlice';
import { requiredName } from '../../utils/validation';

const schema = z.object({ domain: requiredName });

export function TenantEntryScreen() {
  const { t } = useTranslation();
  const { api, store } = useRuntime();
  const form = useForm({
    schema,
    initialValues: { domain: '' },
    onSubmit: async (query) =>
      store.dispatch(setTenant(await api.get('/tenants/resolve', { query }))),
  });
  const domainField = form.bind('domain');
  return (
    <Screen header={null}>
      <ScrollBody refreshable={false}>
        <AppText variant="title" role="heading">
          {t('session.tenantEntry.title')}
        </AppText>
        <AppText color="textSecondary">{t('session.tenantEntry.message')}</AppText>
        <TextField
          label={t('session.tenantEntry.field')}
          placeholder={t('session.tenantEntry.placeholder')}
          icon={Building}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...domainField}
          error={domainField.error ?? form.error}
        />
        <Button
          label={t('session.tenantEntry.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </ScrollBody>
    </Screen>
  );
}
