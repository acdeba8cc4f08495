import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { OfflineHint } from '../feedback/OfflineHint';
import { InputBox } from '../form/InputBox';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

type Props = { disabled: boolean; onSend: (text: string) => void };

const QUESTION_MAX_LENGTH = 500;

export function Composer({ disabled, onSend }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const canSend = !disabled && text.trim() !== '';

  function sendQuestion(): void {
    if (!canSend) return;
    onSend(text.trim());
    setText('');
  }

  return (
    <>
      <Row gap="sm">
        <Column grow>
          <InputBox
            label={t('assistant.placeholder')}
            placeholder={t('assistant.placeholder')}
            value={text}
            onChange={setText}
            maxLength={QUESTION_MAX_LENGTH}
            returnKeyType="send"
            onSubmitEditing={sendQuestion}
          />
        </Column>
        <Touchable
          aria-label={t('assistant.send')}
          disabled={!canSend}
          onPress={sendQuestion}
          style={styles.send}
        >
          <Icon icon={ArrowUp} size={22} color="onBrand" />
        </Touchable>
      </Row>
      <OfflineHint />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  send: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
