import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { useBottomPadding } from '@/ui/layout/useBottomPadding';

import { LayerOutlet } from './OverlayLayers';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { usePresentation } from './usePresentation';

interface BottomSheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Focus an input from here: Android ignores `autoFocus`'s keyboard request until the sheet's window has focus. */
  onOpened?(): void;
  /** The sheet is gone: navigate, open a sibling sheet or present a system sheet from here. */
  onClosed?(): void;
}

export function BottomSheet({
  isOpen,
  onOpened,
  onClosed,
  onRequestClose,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { keyboardOverlap } = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const { layerId, handleHidden } = usePresentation(isOpen, onClosed);

  function requestClose(): void {
    if (isOpen) onRequestClose();
  }

  return (
    <Modal
      isVisible={isOpen}
      onBackButtonPress={requestClose}
      onModalShow={() => onOpened?.()}
      onModalHide={handleHidden}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.slow}
      animationOutTiming={durations.normal}
      backdropTransitionInTiming={durations.slow}
      backdropTransitionOutTiming={durations.normal}
      customBackdrop={<View style={[styles.fill, { backgroundColor: colors.scrim }]} />}
      backdropOpacity={1}
      deviceHeight={frame.height}
      hideModalContentWhileAnimating
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-keyboardOverlap} style={styles.fill}>
          <View style={[styles.dock, { paddingTop: insets.top + spacing.md }, !isOpen && styles.closing]}>
            {/* The content covers the backdrop, so it takes the tap. Screen readers use the grabber. */}
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={requestClose}
              style={StyleSheet.absoluteFill}
            />
            <SheetPanel onRequestClose={requestClose} {...panelProps} />
          </View>
        </KeyboardAvoidingView>
        {isOpen && <LayerOutlet layerId={layerId} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  dock: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
});
