import Cake from 'lucide-react-native/icons/cake';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip } from '@/ui/controls/ChoiceChip';
import { FieldError } from '@/ui/inputs/FieldError';
import { RowGroup } from '@/ui/lists/RowGroup';
import { useActionMenu } from '@/ui/overlays/useActionMenu';

import type { CaptureValues } from '../model/captureForm';
import type { PersonMatch } from '../model/personMatch';
import { BirthdayRow } from './BirthdayRow';
import { DETAIL_ICONS, DetailRow, OPTIONAL_DETAIL_NAMES } from './DetailRow';
import { NeedRow } from './NeedRow';
import { PersonCard } from './PersonCard';
import { TaskRow } from './TaskRow';

const ADDABLE_NAMES = ['task', ...OPTIONAL_DETAIL_NAMES, 'birthday'] as const;
const ADDABLE_ICONS = { ...DETAIL_ICONS, task: ListTodo, birthday: Cake };

type AddableName = (typeof ADDABLE_NAMES)[number];

export function CaptureFields({ match }: { match: PersonMatch }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const showMenu = useActionMenu();
  const { control, formState, setValue } = useFormContext<CaptureValues>();
  const needs = useFieldArray({ control, name: 'needs' });
  const missingNames = useWatch({
    control,
    compute: (values: CaptureValues) => ADDABLE_NAMES.filter((name) => values[name] === null),
  });
  const [addedName, setAddedName] = useState<AddableName | null>(null);
  const [hasEmptyBirthdayRow, setHasEmptyBirthdayRow] = useState(false);
  const addableNames = missingNames.filter((name) => name !== 'birthday' || !hasEmptyBirthdayRow);
  const needsError = formState.errors.needs?.root ?? formState.errors.needs;

  async function addDetail(): Promise<void> {
    const actions = addableNames.map((name) => ({ value: name, label: t(`field.${name}`), icon: ADDABLE_ICONS[name] }));
    const name = await showMenu({ title: t('moreDetails'), actions });
    setAddedName(name);
    if (name === 'birthday') setHasEmptyBirthdayRow(true);
    else if (name === 'task') setValue(name, { kind: 'followUp', title: '', dueAt: null }, { shouldDirty: true });
    else if (name) setValue(name, '');
  }

  const detailRows = [
    ...OPTIONAL_DETAIL_NAMES.filter((name) => !addableNames.includes(name)).map((name) => (
      <DetailRow key={name} isRemovable name={name} contact={match.contact} autoFocus={name === addedName} />
    )),
    ...(addableNames.includes('task') ? [] : [<TaskRow key="task" isNew={addedName === 'task'} />]),
  ];

  return (
    <>
      <PersonCard match={match} />
      {needs.fields.length > 0 && (
        <RowGroup>
          {needs.fields.map(({ id, kind }, index) => (
            <NeedRow key={id} index={index} kind={kind} onRemove={() => needs.remove(index)} />
          ))}
        </RowGroup>
      )}
      {needsError?.message ? <FieldError message={needsError.message} /> : null}
      {detailRows.length > 0 && <RowGroup>{detailRows}</RowGroup>}
      {!addableNames.includes('birthday') && (
        <BirthdayRow contact={match.contact} onRemove={() => setHasEmptyBirthdayRow(false)} />
      )}
      <ChipGroup>
        {(['seek', 'offer'] as const).map((kind) => (
          <ChoiceChip
            key={kind}
            icon={Plus}
            label={t(`common:need.${kind}`)}
            onPress={() => needs.append({ kind, sentence: '' }, { focusName: `needs.${needs.fields.length}.sentence` })}
          />
        ))}
        {addableNames.length > 0 && (
          <ChoiceChip icon={Plus} label={t('moreDetails')} onPress={() => void addDetail()} />
        )}
      </ChipGroup>
    </>
  );
}
