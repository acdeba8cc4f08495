import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/Card';
import { TopicRow } from './TopicRow';

const EFFECTS = [
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'kept', icon: Archive, tone: 'neutral' },
  { name: 'deadline', icon: CalendarClock, tone: 'brand' },
] as const;

export function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {EFFECTS.map(({ name, ...rowProps }) => (
        <TopicRow
          key={name}
          title={t(`privacy.effects.${name}.title`)}
          text={t(`privacy.effects.${name}.text`)}
          {...rowProps}
        />
      ))}
    </ListCard>
  );
}
