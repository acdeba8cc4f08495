import { TodayShiftsCard } from '../../components/scheduling/TodayShiftsCard';
import { UnloggedShiftsCard } from '../../components/scheduling/UnloggedShiftsCard';
import { WorkCard } from '../../components/scheduling/WorkCard';
import { TimerCard } from '../../components/timer/TimerCard';
import { useTimerReminder } from '../../hooks/timer/useTimerReminder';
import { LocationDetailScreen } from '../../screens/locations/LocationDetailScreen';
import { LocationEditorScreen } from '../../screens/locations/LocationEditorScreen';
import { LocationsScreen } from '../../screens/locations/LocationsScreen';
import { CalendarScreen } from '../../screens/scheduling/CalendarScreen';
import { ShiftDetailScreen } from '../../screens/scheduling/ShiftDetailScreen';
import { ShiftEditorScreen } from '../../screens/scheduling/ShiftEditorScreen';
import type { Domain } from '../domain';

export const scheduling: Domain = {
  screens: {
    ShiftDetail: ShiftDetailScreen,
    ShiftEditor: ShiftEditorScreen,
    Locations: LocationsScreen,
    LocationDetail: LocationDetailScreen,
    LocationEditor: LocationEditorScreen,
  },
  tabs: { CalendarTab: CalendarScreen },
  homeCards: {
    admin: [TimerCard],
    staff: [TimerCard],
    provider: [WorkCard, TodayShiftsCard, UnloggedShiftsCard],
  },
  sessionHooks: [useTimerReminder],
};
