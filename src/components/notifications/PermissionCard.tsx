import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';

type Props = { permission: 'undetermined' | 'blocked' };

/** Explains the alerts before the system asks, or says how to unblock them. */
export function PermissionCard({ permission }: Props) {
  const { t } = useTranslation();
  const { requestPermission } = useNotificationPermission();
  return (
    <HeroCard>
      <Row>
        <IconBadge icon={permission === 'blocked' ? BellOff : BellRing} />
        <Column gap="none" grow>
          <AppText variant="strong">{t(`notifications.permission.${permission}.title`)}</AppText>
          <AppText variant="secondary">
            {t(`notifications.permission.${permission}.message`)}
          </AppText>
        </Column>
      </Row>
      <Button
        compact
        label={t(`notifications.permission.${permission}.action`)}
        onPress={requestPermission}
      />
    </HeroCard>
  );
}
