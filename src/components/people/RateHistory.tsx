import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useMemberRates } from '../../hooks/members/useMembers';
import { useToday } from '../../hooks/session/useMe';
import { formatFullDate } from '../../utils/dateFormats';
import { describeRates } from '../../utils/members';
import { Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

type Props = {
  memberId: string;
  onSelect: (rate: Schemas['MemberRate'], isFirst: boolean) => void;
};

export function RateHistory({ memberId, onSelect }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useMemberRates(memberId);

  function renderRates(rates: Schemas['MemberRate'][]): ReactNode {
    const currentRate = rates.find((rate) => rate.effective_from <= today) ?? rates.at(-1);
    if (!currentRate) return <Notice message={t('people.rates.firstRates')} />;
    return (
      <>
        <ListCard>
          <CardHeader title={t('people.rates.history')} />
          {rates.map((rate) => (
            <ListRow
              key={rate.id}
              title={
                rate === rates.at(-1)
                  ? t('people.rates.initial')
                  : t('people.rates.since', { date: formatFullDate(rate.effective_from) })
              }
              subtitle={describeRates(rate) || t('people.rates.none')}
              onPress={() => onSelect(rate, rate === rates.at(-1))}
              trailing={
                rate === currentRate ? (
                  <StatusPill label={t('people.rates.current')} tone="success" />
                ) : (
                  rate.effective_from > today && (
                    <StatusPill label={t('people.rates.scheduled')} tone="brand" />
                  )
                )
              }
            />
          ))}
        </ListCard>
        {rates.length > 1 && <AppText variant="secondary">{t('people.rates.historyHint')}</AppText>}
      </>
    );
  }

  return <QueryView query={query}>{renderRates}</QueryView>;
}
