import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrderQueue } from '../../hooks/orders/useOrderQueue';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES } from '../../theme/tokens';
import { formatOrderTitle, type Order } from '../../utils/orders';
import { useFeedback } from '../feedback/FeedbackContext';
import { TextSheet } from '../form/TextSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { order: Order; showsLabel: boolean };

export function OrderCommentButton({ order, showsLabel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useFeedback();
  const { submitComment } = useOrderQueue(order);
  const [isOpen, setIsOpen] = useState(false);
  const [sentCount, setSentCount] = useState(0);
  const label = t('orders.comments.add');
  const open = () => setIsOpen(true);

  async function sendComment(text: string): Promise<void> {
    const outcome = await submitComment(text);
    setIsOpen(false);
    setSentCount(sentCount + 1);
    showToast(outcome === 'sent' ? t('orders.comments.sent') : t('orders.unsent.stored'));
  }

  return (
    <>
      {showsLabel ? (
        <Button label={label} icon={MessageCircle} variant="secondary" grow onPress={open} />
      ) : (
        <Touchable aria-label={label} onPress={open} style={styles.button}>
          <Icon icon={MessageCircle} size={22} color="textPrimary" />
        </Touchable>
      )}
      <TextSheet
        key={sentCount}
        title={formatOrderTitle(order)}
        label={t('orders.comments.label')}
        submitLabel={t('orders.comments.send')}
        isVisible={isOpen}
        onSubmit={sendComment}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: 58,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
