import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { STATUS_STYLES } from './EntryStatus';

export function WeekSheetLegend() {
  const { t } = useTranslation();
  const items = [
    ...(['approved', 'pending', 'rejected'] as const).map((status) => ({
      label: t(`timesheets.status.${status}`),
      icon: STATUS_STYLES[status].icon,
      color: STATUS_STYLES[status].tone,
    })),
    { label: t('timesheets.weekSheet.missing'), icon: CircleAlert, color: undefined },
  ];
  return (
    <Row justify="center" wrap>
      {items.map(({ label, icon, color }) => (
        <Row key={label} gap="xs">
          <Icon icon={icon} size={13} color={color} />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}
