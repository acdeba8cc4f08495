import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/session/useMe';
import { useChangeTimer } from '../../hooks/timer/useTimer';
import { useNow } from '../../hooks/useNow';
import {
  buildTimerPrefill,
  exceedsEntryLimit,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  stopTimer,
  type Timer,
} from '../../utils/timer';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { TimerEndForm } from './TimerEndForm';

type Props = { timer: Timer };

export function TimerControls({ timer }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const changeTimer = useChangeTimer();
  const now = useNow();
  const status = getTimerStatus(timer);
  const isRunning = status === 'running';

  function toggleBreak(): void {
    const toggle = isRunning ? pauseTimer : resumeTimer;
    void changeTimer((current) => current && toggle(current, Date.now()));
  }

  async function stopAndOpenEntry(endAt: number): Promise<void> {
    const stoppedTimer = stopTimer(timer, endAt);
    await changeTimer(() => stoppedTimer);
    const prefill = buildTimerPrefill(stoppedTimer, endAt, timeZone);
    navigation.navigate('TimeEntryEditor', { prefill });
  }

  if (exceedsEntryLimit(timer, now))
    return <TimerEndForm timer={timer} onConfirm={stopAndOpenEntry} />;
  return (
    <Row>
      <Button
        label={isRunning ? t('timer.pause') : t('timer.resume')}
        icon={isRunning ? Coffee : Play}
        variant="secondary"
        grow
        onPress={toggleBreak}
      />
      <Button
        label={status === 'stopped' ? t('timer.log') : t('timer.stop')}
        icon={status === 'stopped' ? Plus : Square}
        grow
        onPress={() => stopAndOpenEntry(Date.now())}
      />
    </Row>
  );
}
