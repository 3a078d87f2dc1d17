import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/lib/i18n/i18n';

import { ToastProvider } from './feedback/ToastProvider';
import { PromptProvider } from './overlays/PromptProvider';

/** Mount once, inside `ThemeProvider` and a `SafeAreaProvider` (expo-router supplies one). */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <ToastProvider>
            <PromptProvider>{children}</PromptProvider>
          </ToastProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
