import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SIZES, SPACING } from '../../theme/tokens';
import { SheetFrame } from '../layout/SheetFrame';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { Confirmation, MenuAction } from './FeedbackContext';
import { OfflineHint } from './OfflineHint';

/** An overlay rather than a Modal, because iOS drops a Modal that opens while another closes. */
function Dialog({ title, onClose, children }: ComponentProps<typeof SheetFrame>) {
  useHardwareBack(onClose);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <SheetFrame title={title} onClose={onClose}>
        {children}
      </SheetFrame>
    </View>
  );
}

type ConfirmProps = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  destructive,
  onAnswer,
}: ConfirmProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={() => onAnswer(false)}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button label={t('common.back')} variant="secondary" onPress={() => onAnswer(false)} />
    </Dialog>
  );
}

type MenuProps = { title: string; actions: MenuAction[]; onClose: () => void };

export function MenuDialog({ title, actions, onClose }: MenuProps) {
  const isOnline = useIsOnline();

  function handlePress(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <ListCard>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            disabled={!isOnline && !action.worksOffline}
            onPress={() => handlePress(action)}
            style={styles.action}
          >
            <Icon
              icon={action.icon}
              size={20}
              color={action.destructive ? 'danger' : 'brandText'}
            />
            <AppText
              variant="strong"
              color={action.destructive ? 'danger' : 'textPrimary'}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </ListCard>
      {actions.some((action) => !action.worksOffline) && <OfflineHint />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
  action: { minHeight: SIZES.button, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  actionLabel: { flex: 1 },
});
