import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchRow } from '../../components/form/SwitchRow';
import { MemberLoader } from '../../components/people/MemberLoader';
import { rateAmount, RateFields } from '../../components/people/RateFields';
import { RateHistory } from '../../components/people/RateHistory';
import { AppText } from '../../components/ui/AppText';
import { ListCard } from '../../components/ui/Card';
import { useRatePreview, useUpdateMember } from '../../hooks/members/useMembers';
import { useToday } from '../../hooks/session/useMe';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { formatDecimalInput } from '../../utils/numbers';
import { getFirstName } from '../../utils/text';

type Props = ScreenProps<'RateEditor'>;

const schema = z.object({
  hourly_rate: rateAmount,
  daily_rate: rateAmount,
  rates_effective_from: z.string(),
  corrects_first_rates: z.boolean(),
});

export function RateEditorScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <MemberLoader id={route.params.id} title={t('people.rates.title')}>
      {(member) => <RateForm member={member} />}
    </MemberLoader>
  );
}

function RateForm({ member }: { member: Schemas['Member'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const today = useToday();
  const updateMember = useUpdateMember();
  const form = useForm({
    schema,
    initialValues: {
      hourly_rate: formatDecimalInput(member.hourly_rate, 2),
      daily_rate: formatDecimalInput(member.daily_rate, 2),
      rates_effective_from: today,
      corrects_first_rates: false,
    },
    onSubmit: async (rates) => {
      await updateMember.mutateAsync({ id: member.id, ...rates });
      showToast(t('people.rates.saved'));
      navigation.goBack();
    },
  });
  const preview = useRatePreview(member.id, schema.safeParse(useDebouncedValue(form.values)).data);

  function editRate(rate: Schemas['MemberRate'], isFirst: boolean): void {
    form.setValues({
      hourly_rate: formatDecimalInput(rate.hourly_rate, 2),
      daily_rate: formatDecimalInput(rate.daily_rate, 2),
      rates_effective_from: isFirst ? today : rate.effective_from,
      corrects_first_rates: isFirst,
    });
  }

  const hasRates = member.hourly_rate !== null;
  const summary = (
    <>
      <AppText variant="figure">{preview.data?.entry_count ?? '–'}</AppText>
      <AppText variant="secondary">
        {t('people.rates.repriced', { count: preview.data?.entry_count ?? 0 })}
      </AppText>
    </>
  );
  return (
    <FormScreen
      title={t('people.rates.editorTitle', { name: getFirstName(member.name) })}
      form={form}
      summary={summary}
    >
      <RateFields hourlyRate={form.bind('hourly_rate')} dailyRate={form.bind('daily_rate')} />
      {hasRates && !form.values.corrects_first_rates && (
        <DateTimeField
          mode="date"
          label={t('people.rates.effectiveFrom')}
          hint={t('people.rates.effectiveFromHint')}
          {...form.bind('rates_effective_from')}
        />
      )}
      {hasRates && (
        <ListCard>
          <SwitchRow
            label={t('people.rates.correctFirst')}
            hint={t('people.rates.correctFirstHint')}
            {...form.bind('corrects_first_rates')}
          />
        </ListCard>
      )}
      <RateHistory memberId={member.id} onSelect={editRate} />
    </FormScreen>
  );
}
