import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PlainScreen } from '@/ui/layout/PlainScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { LayerOutlet, useOverlayLayer } from './OverlayLayers';

interface ViewerModalProps {
  isOpen: boolean;
  onRequestClose(): void;
  title?: string;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function ViewerModal({
  isOpen,
  onRequestClose,
  title,
  action,
  footer,
  children,
}: ViewerModalProps): ReactElement {
  const layerId = useOverlayLayer(isOpen);
  return (
    <Modal
      visible={isOpen}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onRequestClose()}
    >
      <GestureHandlerRootView style={styles.root}>
        <PlainScreen
          header={<StackHeader backKind="close" title={title} action={action} onBack={onRequestClose} />}
          footer={footer}
        >
          {children}
        </PlainScreen>
        <LayerOutlet layerId={layerId} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
