import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState } from 'react';

/** Returns the unregister function. */
type RegisterModal = () => () => void;

export const ModalRegistryContext = createContext<RegisterModal | null>(null);

/** Tracks the modals that open under a ModalRegistryContext whose value is `registerModal`. */
export function useModalRegistry(): { hasOpenModal: boolean; registerModal: RegisterModal } {
  const [openCount, setOpenCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  return { hasOpenModal: openCount > 0, registerModal };
}

/**
 * Registers a visible modal with the enclosing Screen or Sheet. `onBlur` closes it, because it
 * would stay above the screen that a notification or a link opens.
 */
export function useNativeModal(isVisible: boolean, onBlur: (() => void) | undefined): void {
  const registerModal = use(ModalRegistryContext);
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (isVisible) return registerModal?.();
  }, [isVisible, registerModal]);

  useEffect(() => {
    if (isVisible && onBlur) return navigation?.addListener('blur', onBlur);
  }, [isVisible, navigation, onBlur]);
}
