import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { NAME_MAX_LENGTH } from '../../utils/validation';
import { IconButton } from '../ui/IconButton';
import { InputBox } from './InputBox';

type Props = { label: string; value: string; onChange: (value: string) => void };

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      icon={Search}
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      maxLength={NAME_MAX_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      button={
        value !== '' && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
