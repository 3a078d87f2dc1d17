import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FakeDatePicker } from '@/dev/fakes/FakeDatePicker';
import { DeviceContext } from '@/lib/device/DeviceContext';
import { KitProvider } from '@/ui/KitProvider';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const DEVICE = { DatePicker: FakeDatePicker, getCurrentTime: () => new Date(2027, 0, 13, 23, 30) };

export function KitWrapper({ children }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <DeviceContext value={DEVICE}>
        <KitProvider>{children}</KitProvider>
      </DeviceContext>
    </SafeAreaProvider>
  );
}

export function renderWithKit(element) {
  return render(element, { wrapper: KitWrapper });
}
