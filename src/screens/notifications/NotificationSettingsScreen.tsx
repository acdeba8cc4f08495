import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { OfflineHint } from '../../components/feedback/OfflineHint';
import { QueryView } from '../../components/feedback/QueryView';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { KindSwitch } from '../../components/notifications/KindSwitch';
import { PermissionCard } from '../../components/notifications/PermissionCard';
import { AppText } from '../../components/ui/AppText';
import { ListCard } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useNotificationSettings } from '../../hooks/notifications/useNotifications';
import { useRole } from '../../hooks/session/useMe';
import { updatePreferences } from '../../state/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';

const PROVIDER_KINDS = ['order_update', 'announcement', 'event'] as const;
const MANAGER_KINDS = ['approval_pending', ...PROVIDER_KINDS] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const remindsOfTimer = useAppSelector((state) => state.preferences.remindsOfTimer);
  const { permission } = useNotificationPermission();
  const kinds = useRole().isManager ? MANAGER_KINDS : PROVIDER_KINDS;
  const query = useNotificationSettings();
  return (
    <Screen title={t('notifications.settings.title')}>
      <ScrollBody>
        {permission && permission !== 'granted' && <PermissionCard permission={permission} />}
        <SectionHeading title={t('notifications.settings.kinds')} />
        <QueryView query={query}>
          {(settings) => (
            <>
              <ListCard>
                {kinds.map((kind) => (
                  <KindSwitch key={kind} kind={kind} isEnabled={settings[kind]} />
                ))}
              </ListCard>
              <OfflineHint />
              <AppText variant="secondary">{t('notifications.settings.mutedHint')}</AppText>
            </>
          )}
        </QueryView>
        <SectionHeading title={t('notifications.settings.device')} />
        <ListCard>
          <SwitchRow
            label={t('notifications.settings.timer')}
            hint={t('notifications.settings.timerHint')}
            leading={<IconBadge icon={Timer} />}
            value={remindsOfTimer}
            onChange={(value) => dispatch(updatePreferences({ remindsOfTimer: value }))}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
