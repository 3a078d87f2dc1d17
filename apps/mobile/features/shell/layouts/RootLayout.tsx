import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { useBackgroundWork } from '@/features/sync/hooks/useBackgroundWork';
import { useAppSelector } from '@/lib/store/hooks';
import { fontAssets } from '@/lib/theme/typography';

import { AppFrame } from '../components/AppFrame';
import { useOpenedStore } from '../hooks/useOpenedStore';
import { useStackOptions } from '../hooks/useStackOptions';
import { FailureScreen } from '../screens/FailureScreen';

function RootStack(): ReactElement {
  const hasOwnCard = useAppSelector((state) => state.session.account?.hasOwnCard ?? false);
  const hasValidToken = useAppSelector((state) => state.session.hasValidToken);

  // An expired session opens both groups: the user keeps working and signs in from the banner.
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={hasOwnCard}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={hasValidToken && !hasOwnCard}>
        <Stack.Screen name="card-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!hasValidToken}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

function OpenedApp(): ReactElement {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const language = useAppSelector((state) => state.settings.language);
  useBackgroundWork();

  return (
    <AppFrame appearance={appearance} language={language}>
      <RootStack />
    </AppFrame>
  );
}

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { store, hasFailed, retryOpening } = useOpenedStore();

  if (!areFontsLoaded && !fontError) return null;
  if (hasFailed) return <FailureScreen cause="storageError" onRetry={retryOpening} />;
  if (!store) return null;

  return (
    <Provider store={store}>
      <OpenedApp />
    </Provider>
  );
}
