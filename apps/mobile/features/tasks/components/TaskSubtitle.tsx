import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@/lib/api/types';
import { formatDay } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { spacing } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { getTaskSection, isTaskSnoozed } from '../model/schedule';
import { TASK_KIND_ICONS } from './taskKindIcons';

const NO_BREAK_SPACE = '\u00a0';

interface TaskSubtitleProps {
  task: Task;
  contactName?: string;
  now: Date;
}

export function TaskSubtitle({ task, contactName, now }: TaskSubtitleProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const locale = useLocale();
  const section = getTaskSection(task, now);

  function formatStatus(): string {
    if (task.state === 'done') return t('completed');
    if (isTaskSnoozed(task, now)) return t('returnsTomorrow');
    return task.dueAt ? formatDay(new Date(task.dueAt), now, locale) : t('common:date.none');
  }

  // A name is shown on the Tasks screen, whose section heading already says "Today".
  const hasStatus = !contactName || section !== 'today';
  const statusTone = task.state === 'open' && section === 'overdue' ? 'destructive' : 'mutedForeground';

  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <LineIcon icon={TASK_KIND_ICONS[task.kind]} size="tiny" />
      </View>
      <AppText variant="secondary" tone="mutedForeground" style={styles.text}>
        {contactName}
        {contactName && hasStatus ? `${NO_BREAK_SPACE}· ` : null}
        {hasStatus && (
          <AppText variant="secondary" tone={statusTone}>
            {formatStatus().replaceAll(' ', NO_BREAK_SPACE)}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: spacing.xs },
  text: { flex: 1 },
});
