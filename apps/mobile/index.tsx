import { registerApp } from '@/features/shell/registerApp';
import { createNativeAdapters } from '@/lib/device/native/createNativeAdapters';

registerApp(createNativeAdapters());
