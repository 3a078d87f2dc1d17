import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/lib/store/hooks';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { RoundButton } from '@/ui/controls/RoundButton';

import { countDueTasks } from '../model/schedule';
import { selectOpenTasks } from '../model/selectors';

export function TaskBell(): ReactElement {
  const { t } = useTranslation('tasks');
  const now = useCurrentTime();
  const tasks = useAppSelector(selectOpenTasks);
  const count = useMemo(() => countDueTasks(tasks, now), [tasks, now]);

  return (
    <RoundButton
      icon={Bell}
      label={t('bell', { count })}
      badgeCount={count}
      onPress={() => router.navigate('/tasks')}
    />
  );
}
