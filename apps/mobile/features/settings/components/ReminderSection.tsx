import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/lib/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { settingsChanged } from '@/lib/store/slices/settings';
import { Banner } from '@/ui/feedback/Banner';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { SwitchRow } from '@/ui/lists/SwitchRow';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { systemLinks } = useDevice();
  const { hasTaskReminders, hasBirthdayReminders } = useAppSelector((state) => state.settings);
  const { permission, requestPermission } = useNotificationPermission();
  const hasReminders = hasTaskReminders || hasBirthdayReminders;

  function setReminder(name: 'hasTaskReminders' | 'hasBirthdayReminders', isEnabled: boolean): void {
    dispatch(settingsChanged({ [name]: isEnabled }));
    if (isEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <SectionHeading title={t('reminders.title')} />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('reminders.tasks')}
          value={hasTaskReminders}
          onChange={(isEnabled) => setReminder('hasTaskReminders', isEnabled)}
        />
        <SwitchRow
          icon={Cake}
          title={t('reminders.birthdays')}
          value={hasBirthdayReminders}
          onChange={(isEnabled) => setReminder('hasBirthdayReminders', isEnabled)}
        />
      </RowGroup>
      {hasReminders && permission === 'undetermined' && (
        <Banner
          icon={BellOff}
          message={t('reminders.undetermined')}
          action={{ label: t('reminders.allow'), onPress: requestPermission }}
        />
      )}
      {hasReminders && permission === 'denied' && (
        <Banner
          variant="warning"
          icon={BellOff}
          message={t('reminders.denied')}
          action={{ label: t('common:openSettings'), onPress: systemLinks.openAppSettings }}
        />
      )}
    </>
  );
}
