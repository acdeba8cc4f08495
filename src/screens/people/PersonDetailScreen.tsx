import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { InvitationCard } from '../../components/people/InvitationCard';
import { MemberLoader } from '../../components/people/MemberLoader';
import { MonthlyHistory } from '../../components/people/MonthlyHistory';
import { PersonMenu } from '../../components/people/PersonMenu';
import { PersonOverview } from '../../components/people/PersonOverview';
import { RatesCard } from '../../components/people/RatesCard';
import { UpcomingShifts } from '../../components/people/UpcomingShifts';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useRole } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { isAnonymized } from '../../utils/members';

type Props = ScreenProps<'PersonDetail'>;

export function PersonDetailScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { isAdmin, isManager } = useRole();
  const { id } = route.params;
  const footer = (
    <Row>
      <Button
        label={t('people.bookShift')}
        icon={CalendarPlus}
        variant="secondary"
        grow
        onPress={() => navigation.navigate('ShiftEditor', { member_id: id })}
      />
      <Button
        label={t('people.logHours')}
        icon={ClockPlus}
        variant="secondary"
        grow
        onPress={() => navigation.navigate('TimeEntryEditor', { prefill: { member_id: id } })}
      />
    </Row>
  );
  return (
    <MemberLoader id={id} title={t('common.person')}>
      {(member) => (
        <Screen
          title={t('common.person')}
          actions={isAdmin && !isAnonymized(member) && <PersonMenu member={member} />}
          footer={isManager && member.active && footer}
        >
          <ScrollBody>
            <PersonOverview member={member} />
            {isAdmin && <InvitationCard member={member} />}
            {isAdmin && !isAnonymized(member) && (
              <RatesCard rates={member} onEdit={() => navigation.navigate('RateEditor', { id })} />
            )}
            <MonthlyHistory memberId={id} />
            <UpcomingShifts memberId={id} />
          </ScrollBody>
        </Screen>
      )}
    </MemberLoader>
  );
}
