import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskKindField } from '@/features/tasks/components/TaskKindField';
import { TASK_KIND_ICONS } from '@/features/tasks/components/taskKindIcons';
import { useDevice } from '@/lib/device/DeviceContext';
import { formatDay } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { spacing } from '@/lib/theme/metrics';
import { RoundButton } from '@/ui/controls/RoundButton';
import { DueDateField } from '@/ui/inputs/DueDateField';
import { FormInputRow } from '@/ui/inputs/formInputs';
import { AppText } from '@/ui/text/AppText';

import type { CaptureValues } from '../model/captureForm';
import { WRAPPING_LINE_PROPS } from './wrappingLine';

export function TaskRow({ isNew }: { isNew: boolean }): ReactElement | null {
  const { t } = useTranslation(['capture', 'tasks']);
  const locale = useLocale();
  const now = useDevice().getCurrentTime();
  const { control, setValue, clearErrors } = useFormContext<CaptureValues>();
  const task = useWatch({ control, name: 'task' });
  const [isExpanded, setIsExpanded] = useState(isNew);
  if (!task) return null;

  const label = t('field.task');

  function removeTask(): void {
    setValue('task', null, { shouldDirty: true });
    clearErrors('task');
  }

  return (
    <>
      <FormInputRow
        {...WRAPPING_LINE_PROPS}
        control={control}
        name="task.title"
        label={label}
        icon={TASK_KIND_ICONS[task.kind]}
        placeholder={t('task.placeholder')}
        autoFocus={isNew}
        overline={
          <AppText variant="caption" tone="mutedForeground">
            {task.dueAt ? t('task.due', { day: formatDay(new Date(task.dueAt), now, locale) }) : label}
          </AppText>
        }
        trailingControl={
          <View style={styles.controls}>
            <RoundButton
              variant="plain"
              icon={isExpanded ? ChevronUp : CalendarDays}
              label={isExpanded ? t('task.hideOptions') : t('task.showOptions')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
            <RoundButton variant="plain" icon={X} label={t('removeField', { label })} onPress={removeTask} />
          </View>
        }
      />
      {isExpanded && (
        <View style={styles.options}>
          <TaskKindField value={task.kind} onChange={(kind) => setValue('task.kind', kind, { shouldDirty: true })} />
          <DueDateField
            label={t('tasks:dueLabel')}
            value={task.dueAt}
            onChange={(dueAt) => setValue('task.dueAt', dueAt, { shouldDirty: true })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  options: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
