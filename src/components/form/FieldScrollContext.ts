import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

export type ScrollTargetKind = 'focusedInput' | 'fieldError';

/** Registers `view` with the enclosing FieldScrollView. Returns the unregister function. */
export type RegisterScrollTarget = (kind: ScrollTargetKind, view: View) => () => void;

export const FieldScrollContext = createContext<RegisterScrollTarget | null>(null);

/** Returns the ref for a view that the enclosing FieldScrollView scrolls to while `isActive`. */
export function useScrollTarget(kind: ScrollTargetKind, isActive: boolean): RefObject<View | null> {
  const registerTarget = use(FieldScrollContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive && viewRef.current) return registerTarget?.(kind, viewRef.current);
  }, [kind, isActive, registerTarget]);
  return viewRef;
}
