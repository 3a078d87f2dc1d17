import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '../hooks/useStackOptions';

export const authRouteSettings = { anchor: 'sign-in' };

export function AuthLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
