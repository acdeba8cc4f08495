import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '../../components/form/TextField';
import { SessionPage } from '../../components/session/SessionPage';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { useRuntime } from '../../runtime';
import { updatePreferences } from '../../state/preferencesSlice';
import { setTenant } from '../../state/tenantSlice';
import { parseCompanyInput } from '../../utils/companyLinks';
import { requiredText } from '../../utils/validation';

type Props = ScreenProps<'TenantEntry'>;

const schema = z.object({ domain: requiredText.transform(parseCompanyInput) });

export function TenantEntryScreen({ navigation }: Props) {
  const { t, i18n } = useTranslation();
  const { api, store } = useRuntime();
  const otherLanguage = i18n.language === 'en' ? 'pt-BR' : 'en';
  const form = useForm({
    schema,
    initialValues: { domain: '' },
    onSubmit: async ({ domain: { company, invitation } }) => {
      if (invitation) return navigation.navigate('AcceptInvitation', { code: invitation });
      store.dispatch(setTenant(await api.get('/tenants/resolve', { query: { domain: company } })));
    },
  });
  const domainField = form.bind('domain');
  const links = (
    <>
      <LinkButton
        label={t(`profile.languages.${otherLanguage}`)}
        onPress={() => store.dispatch(updatePreferences({ language: otherLanguage }))}
      />
      <LinkButton label={t('profile.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </>
  );
  return (
    <SessionPage
      title={t('session.tenantEntry.title')}
      subtitle={t('session.tenantEntry.message')}
      onBack={null}
      links={links}
    >
      <TextField
        label={t('session.tenantEntry.field')}
        placeholder={t('session.tenantEntry.placeholder')}
        hint={t('session.tenantEntry.hint')}
        icon={Building}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...domainField}
        error={domainField.error ?? form.error}
      />
      <Button label={t('session.continue')} loading={form.isSubmitting} onPress={form.submit} />
      <Button
        label={t('session.invitation.open')}
        variant="secondary"
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
    </SessionPage>
  );
}
