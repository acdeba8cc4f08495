import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { convertToApiError } from '../../api/errors';
import { useRuntime } from '../../runtime';
import { ConfirmDialog, MenuDialog } from './Dialogs';
import { FeedbackContext, type Feedback, type ToastTone } from './FeedbackContext';
import { Toast } from './Toast';

const TOAST_DURATIONS_MS = { success: 2_500, danger: 6_000 };

type Props = { children: ReactNode };

export function FeedbackProvider({ children }: Props) {
  const { haptics } = useRuntime().services;
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const [dialog, setDialog] = useState<ReactNode>(null);
  const resolveConfirmationRef = useRef<(isConfirmed: boolean) => void>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo((): Feedback => {
    const showToast: Feedback['showToast'] = (message, tone = 'success') => {
      haptics.play(tone === 'success' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ message, tone });
    };
    function closeDialog(isConfirmed: boolean): void {
      setDialog(null);
      resolveConfirmationRef.current?.(isConfirmed);
      resolveConfirmationRef.current = null;
    }

    function openDialog(element: ReactNode): void {
      closeDialog(false);
      Keyboard.dismiss();
      setDialog(element);
    }

    const dismissDialog = () => closeDialog(false);

    return {
      showToast,
      dismissDialog,
      showMenu: (title, actions) =>
        openDialog(<MenuDialog title={title} actions={actions} onClose={dismissDialog} />),
      confirm: (confirmation) =>
        new Promise((resolve) => {
          openDialog(<ConfirmDialog {...confirmation} onAnswer={closeDialog} />);
          resolveConfirmationRef.current = resolve;
        }),
      runAction: async (action, successMessage) => {
        try {
          await action();
        } catch (cause) {
          const error = convertToApiError(cause);
          showToast(Object.values(error.fields)[0]?.[0] ?? error.message, 'danger');
          return false;
        }
        showToast(successMessage);
        return true;
      },
    };
  }, [haptics]);

  return (
    <FeedbackContext value={feedback}>
      {/* If this view were flattened, each aria-hidden change would re-parent the native stack. */}
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.content}>
        {children}
      </View>
      {dialog}
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
