import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { Notice } from '../../components/feedback/Notice';
import { OfflineHint } from '../../components/feedback/OfflineHint';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { IconBadge } from '../../components/ui/IconBadge';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { useDevices, useSignOutDevice } from '../../hooks/profile/useProfile';
import { useTimeZone } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatInstant } from '../../utils/dateFormats';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  const state = {
    icon: Smartphone,
    title: t('profile.devices.title'),
    message: t('profile.devices.message'),
  };
  return (
    <Screen title={state.title}>
      <PagedList
        query={query}
        header={
          query.data && (
            <>
              <Notice message={state.message} />
              <OfflineHint />
            </>
          )
        }
        renderRow={(device) => <DeviceRow device={device} />}
        empty={state}
      />
    </Screen>
  );
}

function DeviceRow({ device }: { device: Schemas['Device'] }) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const signOutDevice = useSignOutDevice();
  const name = device.device_name || t('profile.devices.unnamed');
  const lastUse = t('profile.devices.lastUsed', {
    instant: formatInstant(device.last_used_at, timeZone),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.devices.signOutTitle', { name }),
      message: t('profile.devices.signOutMessage'),
      confirmLabel: t('profile.devices.signOut'),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => signOutDevice.mutateAsync(device.id), t('profile.devices.signedOut'));
  }

  return (
    <ListRow
      leading={<IconBadge icon={Smartphone} tone={device.is_current ? 'brand' : 'neutral'} />}
      title={name}
      subtitle={device.is_current ? t('profile.devices.current') : lastUse}
      trailing={
        !device.is_current && (
          <IconButton
            icon={LogOut}
            label={t('profile.devices.signOut')}
            disabled={!isOnline}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}
