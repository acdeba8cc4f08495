import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useSaveNotificationSettings } from '../../hooks/notifications/useNotifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SwitchRow } from '../form/SwitchRow';
import { IconBadge } from '../ui/IconBadge';

type Props = { kind: Schemas['NotificationKind']; isEnabled: boolean };

const ICONS = {
  approval_pending: Clock,
  order_update: ClipboardList,
  announcement: Megaphone,
  event: BellRing,
};

export function KindSwitch({ kind, isEnabled }: Props) {
  const { t } = useTranslation();
  const saveSettings = useSaveNotificationSettings();
  return (
    <SwitchRow
      label={t(`notifications.kinds.${kind}.label`)}
      hint={t(`notifications.kinds.${kind}.hint`)}
      leading={<IconBadge icon={ICONS[kind]} />}
      value={saveSettings.isPending ? Boolean(saveSettings.variables[kind]) : isEnabled}
      error={saveSettings.error?.message}
      disabled={!useIsOnline()}
      onChange={(value) => saveSettings.mutate({ [kind]: value })}
    />
  );
}
