import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import TimerIcon from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTimeZone, useToday } from '../../hooks/session/useMe';
import { useChangeTimer, useTimer } from '../../hooks/timer/useTimer';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dateFormats';
import { convertToZone } from '../../utils/dates';
import {
  buildTimerPrefill,
  exceedsEntryLimit,
  formatElapsed,
  getTimerStatus,
  getWorkedMs,
  pauseTimer,
  resumeTimer,
  stopTimer,
  type Timer,
} from '../../utils/timer';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { RealEndForm } from './RealEndForm';

const TICK_MS = 1_000;
const STATUS_LOOKS = {
  running: { tone: 'success', icon: TimerIcon },
  paused: { tone: 'warning', icon: Coffee },
  stopped: { tone: 'warning', icon: CircleAlert },
} as const;

/** The member's timer, or nothing when there is none. */
export function TimerCard() {
  const timer = useTimer();
  return timer ? <ActiveTimerCard timer={timer} /> : null;
}

function ActiveTimerCard({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZone = useTimeZone();
  const status = getTimerStatus(timer);
  const start = convertToZone(timer.startedAt, timeZone);
  const since = start.date === today ? start.time : formatInstant(timer.startedAt, timeZone);
  return (
    <HeroCard>
      <Column gap="xs">
        <Row gap="sm" style={styles.header}>
          <StatusPill label={t(`timer.status.${status}`)} {...STATUS_LOOKS[status]} />
          <AppText variant="secondary" align="right" style={styles.since}>
            {t('timer.since', { time: since })}
          </AppText>
          <TimerMenu />
        </Row>
        <ElapsedTime timer={timer} />
        {timer.label ? <AppText variant="secondary">{timer.label}</AppText> : null}
      </Column>
      <TimerControls timer={timer} />
    </HeroCard>
  );
}

/** The only component that a tick re-renders. */
function ElapsedTime({ timer }: { timer: Timer }) {
  return (
    <AppText variant="headline" role="timer" tabular style={styles.digits}>
      {formatElapsed(getWorkedMs(timer, useNow(TICK_MS)))}
    </AppText>
  );
}

function TimerMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const changeTimer = useChangeTimer();

  async function discardTimer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timer.discard.title'),
      message: t('timer.discard.message'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await changeTimer(() => null);
  }

  return (
    <MenuButton
      title={t('timer.title')}
      actions={[
        {
          label: t('timer.logOtherActivity'),
          icon: Plus,
          worksOffline: true,
          onPress: () => navigation.navigate('TimeEntryEditor'),
        },
        {
          label: t('timer.discard.action'),
          icon: Trash,
          destructive: true,
          worksOffline: true,
          onPress: discardTimer,
        },
      ]}
    />
  );
}

function TimerControls({ timer }: { timer: Timer }) {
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
    return <RealEndForm timer={timer} onConfirm={stopAndOpenEntry} />;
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

const styles = StyleSheet.create({
  header: { marginVertical: -10, marginRight: -8 },
  since: { flex: 1 },
  digits: { fontSize: 42, lineHeight: 52, marginTop: 6 },
});
