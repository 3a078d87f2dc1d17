import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/lib/api/types';
import { useAppDispatch } from '@/lib/store/hooks';
import { runSync } from '@/lib/sync/runSync';
import { sizes, spacing } from '@/lib/theme/metrics';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useDoubleTapGuard } from '@/ui/hooks/useDoubleTapGuard';
import { useBottomPadding } from '@/ui/layout/useBottomPadding';
import { useRefreshControl } from '@/ui/layout/useRefreshControl';
import { GroupCell } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { groupTasks, TASK_SECTIONS, type TaskSection } from '../model/schedule';
import { TaskRow } from './TaskRow';

type ListItem =
  | { type: 'heading'; section: TaskSection; count: number }
  | { type: 'task'; task: Task; isFirst: boolean; isLast: boolean };

function listItems(openTasks: Task[], now: Date): ListItem[] {
  const tasksBySection = groupTasks(openTasks, now);
  return TASK_SECTIONS.flatMap((section): ListItem[] => {
    const tasks = tasksBySection[section];
    const rows = tasks.map((task, index): ListItem => ({
      type: 'task',
      task,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    }));
    return rows.length > 0 ? [{ type: 'heading', section, count: rows.length }, ...rows] : [];
  });
}

export function TaskList({ openTasks, onEdit }: { openTasks: Task[]; onEdit(task: Task): void }): ReactElement {
  const { t } = useTranslation('tasks');
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { paddingBottom } = useBottomPadding();
  const refreshControl = useRefreshControl(() => dispatch(runSync()));
  const guardTap = useDoubleTapGuard();
  const items = useMemo(() => listItems(openTasks, now), [openTasks, now]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'heading') {
      const tone = item.section === 'overdue' ? 'destructive' : undefined;
      return <SectionHeading isListItem title={t(`section.${item.section}`)} count={item.count} tone={tone} />;
    }
    return (
      <GroupCell isFirst={item.isFirst} isLast={item.isLast}>
        <TaskRow hasContactLink task={item.task} now={now} guardTap={guardTap} onEdit={onEdit} />
      </GroupCell>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'heading' ? item.section : item.task.id)}
      getItemType={(item) => item.type}
      // The list would otherwise follow a snoozed task down to Upcoming.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      // The extra row of padding lets the last task scroll clear of the Undo toast.
      contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom: paddingBottom + sizes.row }}
    />
  );
}
