import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSavePixKey } from '../../hooks/payouts/usePix';
import { useForm } from '../../hooks/useForm';
import { detectPixKeyType, formatPixKey, PIX_KEY_TYPES, preparePixKey } from '../../utils/pixKeys';
import { optionalName, requiredName, requiredPassword } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { FormScreen } from '../form/FormScreen';
import { PasswordField } from '../form/PasswordField';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { IconBadge } from '../ui/IconBadge';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';

type Props = { storedKey: string | null };

// A CNPJ can hold letters, so a tax id takes the text keyboard.
const INPUT_MODES = { taxId: 'text', phone: 'tel', email: 'email', random: 'text' } as const;

export function PixKeyForm({ storedKey }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const savePixKey = useSavePixKey();
  const form = useForm({
    schema: z.object({
      type: z.enum(PIX_KEY_TYPES),
      key: storedKey ? optionalName : requiredName,
      password: requiredPassword,
    }),
    initialValues: {
      type: detectPixKeyType(storedKey ?? ''),
      key: formatPixKey(storedKey ?? ''),
      password: '',
    },
    onSubmit: async ({ type, key, password }) => {
      await savePixKey.mutateAsync({ key: key && preparePixKey(key, type), password });
      showToast(key ? t('payouts.pixKey.saved') : t('payouts.pixKey.removed'));
      navigation.goBack();
    },
  });
  const { type, key } = form.values;
  const isRemoving = storedKey !== null && key.trim() === '';

  return (
    <FormScreen
      title={t('payouts.pixKey.title')}
      form={form}
      submitLabel={isRemoving ? t('payouts.pixKey.remove') : undefined}
    >
      <HeroCard>
        <Row>
          <IconBadge icon={KeyRound} />
          <Column gap="none" grow>
            <AppText variant="secondary">{t('payouts.pixKey.current')}</AppText>
            <AppText variant="heading">
              {storedKey ? formatPixKey(storedKey) : t('payouts.pixKey.none')}
            </AppText>
          </Column>
        </Row>
      </HeroCard>
      <SegmentedControl
        label={t('payouts.pixKey.type')}
        options={PIX_KEY_TYPES.map((value) => ({
          value,
          label: t(`payouts.pixKey.types.${value}.label`),
        }))}
        {...form.bind('type')}
      />
      <TextField
        label={t('payouts.pixKey.key')}
        placeholder={t(`payouts.pixKey.types.${type}.example`)}
        hint={storedKey ? t('payouts.pixKey.removeHint') : undefined}
        inputMode={INPUT_MODES[type]}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind('key')}
      />
      <PasswordField label={t('payouts.pixKey.password')} {...form.bind('password')} />
      <Notice icon={ShieldCheck} message={t('payouts.pixKey.notice')} />
    </FormScreen>
  );
}
