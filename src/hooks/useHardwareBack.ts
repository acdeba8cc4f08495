import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is defined, Android's back button and gesture call it instead of navigating. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  // The newest listener runs first, so a re-render must not subscribe again.
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
