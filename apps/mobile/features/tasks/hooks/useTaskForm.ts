import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';

import { getShortName } from '@/features/contacts/model/names';
import type { Task } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { convertToDueTimestamp } from '@/lib/dueDates';
import { requireLine } from '@/lib/validation';

import type { TaskValues } from '../model/taskOperations';

interface TaskForm {
  control: Control<TaskValues>;
  /** Saved when the title is left empty. */
  defaultTitle: string | null;
  hasUnsavedEdits: boolean;
  /** Validates and calls `saveValues`. Further calls are ignored unless that resolves to false. */
  submitForm(saveValues: (values: TaskValues) => Promise<boolean>): void;
}

export function useTaskForm(task: Task | undefined, contactName: string | undefined): TaskForm {
  const { t } = useTranslation('tasks');
  const { getCurrentTime } = useDevice();
  const isSavingRef = useRef(false);
  const [defaultValues] = useState<TaskValues>(() =>
    task
      ? { kind: task.kind, title: task.title, dueAt: task.dueAt }
      : { kind: 'followUp', title: '', dueAt: convertToDueTimestamp(getCurrentTime()) },
  );

  function getDefaultTitle(kind: Task['kind']): string | null {
    return kind === 'other' || !contactName ? null : t(`defaultTitle.${kind}`, { name: getShortName(contactName) });
  }

  const schema = object({
    kind: mixed<Task['kind']>().required(),
    dueAt: string().nullable().defined(),
    title: requireLine(() => t('form.titleRequired')).when('kind', ([kind], titleSchema) =>
      titleSchema.transform((title: string) => title || (getDefaultTitle(kind) ?? '')),
    ),
  });
  const { control, formState, handleSubmit } = useForm({ defaultValues, resolver: yupResolver(schema) });
  const kind = useWatch({ control, name: 'kind' });

  return {
    control,
    defaultTitle: getDefaultTitle(kind),
    hasUnsavedEdits: formState.isDirty,
    submitForm(saveValues) {
      void handleSubmit(async (values) => {
        if (isSavingRef.current) return;
        isSavingRef.current = true;
        isSavingRef.current = await saveValues(values);
      })();
    },
  };
}
