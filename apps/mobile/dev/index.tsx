import '@expo/metro-runtime';

import { registerApp } from '@/features/shell/registerApp';

import { mountDevMenu } from './menu/DevMenu';
import { adapters, changeFakeSettings, controls, startPendingSession } from './preview';
import { readPreviewOptions } from './previewOptions';

// The end-to-end tests drive the fakes through this object.
Object.assign(globalThis, { wellmetPreview: { controls, changeFakeSettings } });

void startPendingSession().then(() => {
  registerApp(adapters);
  if (!readPreviewOptions().isMenuHidden) mountDevMenu();
});
