import KeyRound from 'lucide-react-native/icons/key-round';

import { TextField, type TextFieldProps } from '../form/TextField';

export function CodeField(props: TextFieldProps) {
  return (
    <TextField
      icon={KeyRound}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="one-time-code"
      {...props}
    />
  );
}
