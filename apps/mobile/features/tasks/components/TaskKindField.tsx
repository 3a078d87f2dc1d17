import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '@/lib/api/types';
import { ChipGroup, ChoiceChip } from '@/ui/controls/ChoiceChip';
import { FieldLabel } from '@/ui/inputs/FieldLabel';

import { TASK_KIND_ICONS } from './taskKindIcons';

const TASK_KINDS = ['followUp', 'call', 'send', 'other'] as const;

interface TaskKindFieldProps {
  value: Task['kind'];
  onChange(kind: Task['kind']): void;
}

export function TaskKindField({ value, onChange }: TaskKindFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <View>
      <FieldLabel label={t('kindLabel')} />
      <ChipGroup label={t('kindLabel')}>
        {TASK_KINDS.map((kind) => (
          <ChoiceChip
            key={kind}
            icon={TASK_KIND_ICONS[kind]}
            label={t(`kind.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
