import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useFeedback } from '../feedback/FeedbackContext';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { payload: string; disabled?: boolean };

const QR_CODE_SIZE = 220;

/** The two ways to hand a BR Code to a bank's app: the clipboard and a QR code. */
export function PixCode({ payload, disabled }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { runAction } = useFeedback();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);
  return (
    <>
      <Row gap="sm" wrap>
        <Button
          label={t('finance.pix.copy')}
          icon={Copy}
          variant="secondary"
          compact
          grow
          disabled={disabled}
          onPress={() => runAction(() => setStringAsync(payload), t('finance.pix.copied'))}
        />
        <Button
          label={t('finance.pix.qrCode')}
          icon={QrCode}
          variant="secondary"
          compact
          grow
          disabled={disabled}
          onPress={() => setIsQrCodeVisible(true)}
        />
      </Row>
      <Sheet
        title={t('finance.pix.title')}
        isVisible={isQrCodeVisible}
        onClose={() => setIsQrCodeVisible(false)}
      >
        <View accessible role="img" aria-label={t('finance.pix.qrCode')} style={styles.quietZone}>
          <QRCode
            value={payload}
            size={QR_CODE_SIZE}
            color={colors.ink}
            backgroundColor={colors.paper}
          />
        </View>
        <AppText variant="secondary" align="center">
          {t('finance.pix.scanHint')}
        </AppText>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.paper,
  },
}));
