import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { LIMITS } from '@/lib/limits';
import { DueDateField } from '@/ui/inputs/DueDateField';
import { Card } from '@/ui/layout/Card';

import type { TaskValues } from '../model/taskOperations';
import { TaskKindField } from './TaskKindField';

interface TaskFieldsProps {
  control: Control<TaskValues>;
  defaultTitle: string | null;
}

export function TaskFields({ control, defaultTitle }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { field: title, fieldState: titleState } = useController({ control, name: 'title' });
  const { field: kind } = useController({ control, name: 'kind', rules: { deps: ['title'] } });
  const { field: dueAt } = useController({ control, name: 'dueAt' });

  return (
    <>
      <Card style={styles.card}>
        <SentenceInput
          layout="inline"
          label={t('form.titleLabel')}
          placeholder={defaultTitle ?? t('form.placeholder')}
          characterLimit={LIMITS.lineLength}
          maxLineCount={4}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={title.value}
          onChangeText={title.onChange}
          error={titleState.error?.message}
        />
      </Card>
      <TaskKindField value={kind.value} onChange={kind.onChange} />
      <DueDateField label={t('dueLabel')} value={dueAt.value} onChange={dueAt.onChange} />
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
