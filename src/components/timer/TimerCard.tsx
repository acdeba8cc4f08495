import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTimeZone, useToday } from '../../hooks/session/useMe';
import { useTimer } from '../../hooks/timer/useTimer';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dateFormats';
import { convertToZone } from '../../utils/dates';
import { formatElapsed, getTimerStatus, getWorkedMs, type Timer } from '../../utils/timer';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { TimerControls } from './TimerControls';
import { TimerMenu } from './TimerMenu';

const TICK_MS = 1_000;
const STATUS_STYLES = {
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
          <StatusPill label={t(`timer.status.${status}`)} {...STATUS_STYLES[status]} />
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

const styles = StyleSheet.create({
  header: { marginVertical: -10, marginRight: -8 },
  since: { flex: 1 },
  digits: { fontSize: 42, lineHeight: 52, marginTop: 6 },
});
