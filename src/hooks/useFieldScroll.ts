import { useEffect, useMemo, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RegisterScrollTarget } from '../components/form/FieldScrollContext';
import { SPACING } from '../theme/tokens';

type Bounds = { top: number; bottom: number };

const INPUT_MARGIN = SPACING.xl;

function measureBounds(view: View, content: View | null): Promise<Bounds> {
  return new Promise((resolve) => {
    if (content)
      view.measureLayout(content, (_x, top, _width, height) =>
        resolve({ top, bottom: top + height }),
      );
  });
}

/** Scrolls to the focused input when it is covered, and to the first error when `submitCount` changes. */
export function useFieldScroll(submitCount: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const targetsRef = useRef({ focusedInput: new Set<View>(), fieldError: new Set<View>() });
  const isMotionReduced = useReducedMotion();

  const { scrollToFirstError, ...handlers } = useMemo(() => {
    async function scrollToFocusedInput(): Promise<void> {
      const [input] = targetsRef.current.focusedInput;
      if (!input) return;
      const { bottom } = await measureBounds(input, contentRef.current);
      const { offset, height } = viewportRef.current;
      const minOffset = bottom + INPUT_MARGIN - height;
      // Not animated: the viewport shrinks on each frame of the keyboard's own animation.
      if (height > 0 && minOffset > offset)
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
    }

    async function scrollToFirstError(): Promise<void> {
      const { focusedInput, fieldError } = targetsRef.current;
      if (fieldError.size === 0) return;
      focusedInput.clear();
      Keyboard.dismiss();
      const errorBounds = await Promise.all(
        [...fieldError].map((view) => measureBounds(view, contentRef.current)),
      );
      const top = Math.min(...errorBounds.map((bounds) => bounds.top));
      // Centered, because the error's field and label are above it.
      const y = Math.max(0, top - viewportRef.current.height / 2);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }

    const registerTarget: RegisterScrollTarget = (kind, view) => {
      const views = targetsRef.current[kind].add(view);
      if (kind === 'focusedInput') void scrollToFocusedInput();
      return () => void views.delete(view);
    };

    return {
      scrollToFirstError,
      registerTarget,
      handleContentSizeChange: () => void scrollToFocusedInput(),
      handleLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        viewportRef.current.height = nativeEvent.layout.height;
        void scrollToFocusedInput();
      },
      handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
    };
  }, [isMotionReduced]);

  useEffect(() => {
    if (submitCount > 0) void scrollToFirstError();
  }, [submitCount, scrollToFirstError]);

  return { scrollRef, contentRef, ...handlers };
}
