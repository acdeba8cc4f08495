import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Coffee from 'lucide-react-native/icons/coffee';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatDistance } from '../../utils/timeEntryLabels';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

type Flag = Schemas['ReviewFlag'];

const FLAG_ICONS: Record<Flag['code'], LucideIcon> = {
  far_checkin: MapPinOff,
  future_date: CalendarClock,
  short_daily: Hourglass,
  daily_with_other_entries: Layers,
  hourly_full_day: Sun,
  zero_value: CircleSlash,
  over_budget: TrendingUp,
  long_day: Gauge,
  short_rest: Moon,
  missing_break: Coffee,
};

function getFlagLabel(t: TFunction, { code, distance_m }: Flag): string {
  return t(`timesheets.flags.${code}.label`, { distance: formatDistance(distance_m ?? 0) });
}

export function ReviewFlagPill({ flag }: { flag: Flag }) {
  const { t } = useTranslation();
  return <StatusPill tone="warning" icon={FLAG_ICONS[flag.code]} label={getFlagLabel(t, flag)} />;
}

export function ReviewFlagsCard({ flags }: { flags: Flag[] }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <ListCard>
      <CardHeader title={t('timesheets.detail.flags')} />
      {flags.map((flag) => (
        <ListRow
          key={flag.code}
          leading={<IconBadge icon={FLAG_ICONS[flag.code]} tone="warning" />}
          title={getFlagLabel(t, flag)}
          subtitle={t(`timesheets.flags.${flag.code}.detail`)}
        />
      ))}
    </ListCard>
  );
}
