import { addDays } from 'date-fns/addDays';

import { LENA } from '@/features/contacts/__tests__/contactScreens';
import { convertToDueTimestamp } from '@/lib/dueDates';
import { buildCreateOperation, buildTask } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

export function getDueTimestamp(dayOffset) {
  return convertToDueTimestamp(addDays(new Date(), dayOffset));
}

/** Renders `path` with Lena Kraus and her `tasks` already synced. */
export function renderWithTasks(tasks, { path = '/tasks', contactFields = {}, ...options } = {}) {
  const operations = [
    buildCreateOperation('contact', { ...LENA, ...contactFields }),
    ...tasks.map((task) => buildCreateOperation('task', buildTask({ contactId: LENA.id, ...task }))),
  ];
  return renderApp({ path, operations, ...options });
}
