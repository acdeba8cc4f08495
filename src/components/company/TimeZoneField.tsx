import Earth from 'lucide-react-native/icons/earth';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../hooks/useForm';
import { Picker } from '../pickers/Picker';

const BRAZILIAN_ZONES = [
  'America/Sao_Paulo',
  'America/Manaus',
  'America/Cuiaba',
  'America/Rio_Branco',
  'America/Noronha',
] as const;

/** Lists Brazil's offsets. Any other zone that the operator set stays selected. */
export function TimeZoneField({ value, error, onChange }: FieldBinding<string>) {
  const { t } = useTranslation();
  const options = BRAZILIAN_ZONES.map((zone) => ({
    id: zone,
    title: t(`company.timeZones.${zone}`),
  }));
  return (
    <Picker
      label={t('company.fields.timeZone')}
      hint={t('company.fields.timeZoneHint')}
      icon={Earth}
      options={options}
      value={value}
      valueLabel={value.split('/').at(-1)?.replaceAll('_', ' ')}
      error={error}
      onChange={(zone) => onChange(zone ?? value)}
    />
  );
}
