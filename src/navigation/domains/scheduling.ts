import { TimerCard } from '../../components/timer/TimerCard';
import { useTimerReminder } from '../../hooks/timer/useTimerReminder';
import { LocationDetailScreen } from '../../screens/locations/LocationDetailScreen';
import { LocationEditorScreen } from '../../screens/locations/LocationEditorScreen';
import { LocationsScreen } from '../../screens/locations/LocationsScreen';
import type { Domain } from '../domain';

export const scheduling: Domain = {
  screens: {
    Locations: LocationsScreen,
    LocationDetail: LocationDetailScreen,
    LocationEditor: LocationEditorScreen,
  },
  homeCards: { admin: [TimerCard], staff: [TimerCard], provider: [TimerCard] },
  sessionHooks: [useTimerReminder],
};
