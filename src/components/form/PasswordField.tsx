import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export const PasswordField = memo(function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      button={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          color="textSecondary"
          label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
});
