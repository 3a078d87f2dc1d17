import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/lib/device/DeviceContext';
import type { NotificationPermission } from '@/lib/device/pushService';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

interface PermissionState {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): void;
}

export function useNotificationPermission(): PermissionState {
  const { t } = useTranslation('reminders');
  const { pushService } = useDevice();
  const [permission, setPermission] = useState<NotificationPermission>();

  const readPermission = useCallback(() => void pushService.getPermission().then(setPermission), [pushService]);
  useEffect(readPermission, [readPermission]);
  useForegroundEffect(readPermission);

  return { permission, requestPermission: () => void pushService.register(t('channelName')).then(setPermission) };
}
