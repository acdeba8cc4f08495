import { t as translate } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BrandPreview } from '../../components/company/BrandPreview';
import { ColorField } from '../../components/company/ColorField';
import { LogoField } from '../../components/company/LogoField';
import { TimeZoneField } from '../../components/company/TimeZoneField';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useUpdateCompany } from '../../hooks/company/useCompany';
import { useMe } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { parseHexColor } from '../../theme/brandColors';
import { DEFAULT_BRAND_COLOR } from '../../theme/theme';
import { extractHost } from '../../utils/companyLinks';
import { optionalText, requiredName } from '../../utils/validation';

type Props = ScreenProps<'CompanySettings'>;

const schema = z.object({
  name: requiredName,
  primary_color: z
    .string()
    .transform(parseHexColor)
    .pipe(
      z.string({
        error: () => translate('company.fields.colorInvalid', { example: DEFAULT_BRAND_COLOR }),
      }),
    ),
  domain: optionalText.transform(extractHost),
  time_zone: z.string(),
});

export function CompanySettingsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { tenant } = useMe();
  const updateCompany = useUpdateCompany();
  const form = useForm({
    schema,
    initialValues: {
      name: tenant.name,
      primary_color: tenant.primary_color,
      domain: tenant.domain ?? '',
      time_zone: tenant.time_zone,
    },
    onSubmit: async (body) => {
      await updateCompany.mutateAsync(body);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('company.title')} form={form}>
      <BrandPreview
        tenant={{ name: form.values.name.trim() || tenant.name, logo_url: tenant.logo_url }}
        color={parseHexColor(form.values.primary_color) ?? tenant.primary_color}
      />
      <ColorField {...form.bind('primary_color')} />
      <LogoField />
      <TextField label={t('company.fields.name')} autoCapitalize="words" {...form.bind('name')} />
      <TextField
        label={t('company.fields.domain')}
        hint={t('company.fields.domainHint', { code: tenant.code })}
        placeholder={t('session.tenantEntry.placeholder')}
        icon={Globe}
        optional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind('domain')}
      />
      <TimeZoneField {...form.bind('time_zone')} />
    </FormScreen>
  );
}
