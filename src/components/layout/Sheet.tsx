import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalRegistryContext, useModalRegistry, useNativeModal } from '../../hooks/useNativeModal';
import { FieldScrollContext } from '../form/FieldScrollContext';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

type Props = SheetFrameProps & { isVisible: boolean; onShow?: () => void };

/** A bottom sheet above the keyboard. */
export function Sheet({ isVisible, onShow, ...frameProps }: Props) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { hasOpenModal, registerModal } = useModalRegistry();
  const { title, onClose } = frameProps;

  // Closing under a date picker, iOS would dismiss only the picker and leave an empty modal open.
  useNativeModal(isVisible, hasOpenModal ? undefined : onClose);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      {/* The sheet's fields are outside the scroll view of the screen that renders it. */}
      <FieldScrollContext value={null}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.keyboardArea}
        >
          <ModalRegistryContext value={registerModal}>
            <SheetFrame {...frameProps} />
          </ModalRegistryContext>
        </KeyboardAvoidingView>
      </FieldScrollContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ keyboardArea: { flex: 1 } });
