import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useInviteMember, useUpdateMember } from '../../hooks/members/useMembers';
import { useForm } from '../../hooks/useForm';
import { ROLES } from '../../utils/members';
import { requiredEmail, requiredName } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Field } from '../form/Field';
import { FormScreen } from '../form/FormScreen';
import { SwitchRow } from '../form/SwitchRow';
import { EmailField, TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Card, ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { rateAmount, RateFields } from './RateFields';

type Props = { member?: Schemas['Member'] };

const KINDS = ['employee', 'external'] as const;

const schema = z.object({
  name: requiredName,
  email: requiredEmail,
  role: z.enum(ROLES),
  kind: z.enum(KINDS),
  paid_through_payroll: z.boolean(),
  hourly_rate: rateAmount,
  daily_rate: rateAmount,
});

export function PersonForm({ member }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const inviteMember = useInviteMember();
  const updateMember = useUpdateMember();
  const hasAccount = member?.invitation_status === 'accepted';
  const form = useForm({
    schema,
    initialValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'provider',
      kind: member?.kind ?? 'external',
      paid_through_payroll: member?.paid_through_payroll ?? false,
      hourly_rate: '',
      daily_rate: '',
    },
    onSubmit: async ({ hourly_rate, daily_rate, ...values }) => {
      if (member) await updateMember.mutateAsync({ id: member.id, ...values });
      else await inviteMember.mutateAsync({ ...values, hourly_rate, daily_rate });
      showToast(member ? t('common.saved') : t('people.invitation.sentToast'));
      navigation.goBack();
    },
  });
  const { error: roleError, ...roleField } = form.bind('role');

  return (
    <FormScreen
      title={member ? t('people.edit') : t('people.invite')}
      submitLabel={member ? undefined : t('people.invitation.send')}
      form={form}
    >
      <TextField label={t('people.fields.name')} autoCapitalize="words" {...form.bind('name')} />
      <EmailField
        label={t('session.email')}
        hint={hasAccount ? t('people.fields.emailLocked') : t('people.fields.emailHint')}
        readOnly={hasAccount}
        autoComplete="off"
        {...form.bind('email')}
      />
      <Field
        label={t('people.fields.role')}
        hint={t(`people.roleHints.${form.values.role}`)}
        error={roleError}
      >
        <SegmentedControl
          label={t('people.fields.role')}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          {...roleField}
        />
      </Field>
      <Field label={t('people.fields.kind')}>
        <SegmentedControl
          label={t('people.fields.kind')}
          options={KINDS.map((value) => ({ value, label: t(`people.kinds.${value}`) }))}
          {...form.bind('kind')}
        />
      </Field>
      {!member && (
        <Card>
          <AppText variant="heading" role="heading">
            {t('people.rates.title')}
          </AppText>
          <RateFields hourlyRate={form.bind('hourly_rate')} dailyRate={form.bind('daily_rate')} />
        </Card>
      )}
      <ListCard>
        <SwitchRow
          label={t('people.fields.payroll')}
          hint={t('people.fields.payrollHint')}
          {...form.bind('paid_through_payroll')}
        />
      </ListCard>
    </FormScreen>
  );
}
