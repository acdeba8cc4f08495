import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PersonHero } from '../../components/people/PersonHero';
import { RatesCard } from '../../components/people/RatesCard';
import { PreferencesCard } from '../../components/profile/PreferencesCard';
import { UnsentItemsCard } from '../../components/session/UnsentItemsCard';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { StatusPill } from '../../components/ui/StatusPill';
import { useMe, useToday } from '../../hooks/session/useMe';
import { useSignOut } from '../../hooks/session/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { findRateInForce } from '../../utils/timeEntryValue';

type Props = ScreenProps<'Profile'>;

const ACCOUNT_ROWS = [
  { route: 'NotificationSettings', label: 'notifications', icon: Bell },
  { route: 'PixKey', label: 'pixKey', icon: QrCode },
  { route: 'PasswordEditor', label: 'password.title', icon: Lock },
  { route: 'Devices', label: 'devices.title', icon: Smartphone },
  { route: 'Companies', label: 'companies.title', icon: ArrowLeftRight },
] as const;
const INFORMATION_ROWS = [
  { route: 'PersonalData', label: 'personalData', icon: Database },
  { route: 'Privacy', label: 'privacy', icon: ShieldCheck },
  { route: 'Help', label: 'help.title', icon: CircleQuestionMark },
  { route: 'About', label: 'about.title', icon: Info },
] as const;

export function ProfileScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const rates = findRateInForce(me.rates, useToday());
  const signOut = useSignOut();
  const renderRows = (rows: typeof ACCOUNT_ROWS | typeof INFORMATION_ROWS) =>
    rows.map(({ route, label, icon }) => (
      <ListRow
        key={route}
        leading={<Icon icon={icon} size={20} color="brandText" />}
        title={t(`profile.${label}`)}
        onPress={() => navigation.navigate(route)}
      />
    ));
  return (
    <Screen
      title={t('profile.title')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('profile.name.title')}
          onPress={() => navigation.navigate('NameEditor')}
        />
      }
    >
      <ScrollBody refreshable={false}>
        <PersonHero name={me.name} email={me.email} role={me.role}>
          <StatusPill label={me.tenant.name} tone="neutral" />
        </PersonHero>
        <UnsentItemsCard memberId={me.member_id} />
        {rates && <RatesCard rates={rates} />}
        <ListCard>{renderRows(ACCOUNT_ROWS)}</ListCard>
        <PreferencesCard />
        <ListCard>{renderRows(INFORMATION_ROWS)}</ListCard>
        <Button
          label={t('session.signOut.action')}
          icon={LogOut}
          variant="danger"
          onPress={signOut}
        />
      </ScrollBody>
    </Screen>
  );
}
