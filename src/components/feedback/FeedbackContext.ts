import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';

export type ToastTone = 'success' | 'danger';
export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
};
export type MenuAction = {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  /** Keeps the action enabled without a connection. */
  worksOffline?: boolean;
  onPress: () => void;
};

/** Dialogs and toasts draw under an open Sheet, so close the Sheet first. */
export type Feedback = {
  showToast: (message: string, tone?: ToastTone) => void;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showMenu: (title: string, actions: MenuAction[]) => void;
  /** Closes the open menu or confirmation. A confirmation resolves with false. */
  dismissDialog: () => void;
  /** Runs a write outside a form, and reports its success or its error in a toast. */
  runAction: (action: () => Promise<unknown>, successMessage: string) => Promise<boolean>;
};

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider.');
  return feedback;
}
