import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactPickerSheet } from '@/features/contacts/components/ContactPickerSheet';
import { formatContactSubtitle } from '@/features/contacts/model/contactFields';
import { selectContactCount } from '@/features/contacts/model/selectors';
import type { Contact } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { sizes } from '@/lib/theme/metrics';
import { CheckCircle } from '@/ui/controls/CheckCircle';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';

import { type CaptureValues, NEW_CONTACT } from '../model/captureForm';
import type { PersonMatch } from '../model/personMatch';
import { PersonRow } from './PersonRow';
import { PositionFields } from './PositionFields';

/** The contact picker reaches the other candidates. */
const MAX_CHOICE_COUNT = 5;

/** As wide as an avatar, so that all choices align. */
function ChoiceIcon({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={styles.choiceIcon}>
      <LineIcon icon={icon} />
    </View>
  );
}

export function PersonCard({ match }: { match: PersonMatch }): ReactElement {
  const { t } = useTranslation('capture');
  const { setValue, clearErrors } = useFormContext<CaptureValues>();
  const hasContacts = useAppSelector((state) => selectContactCount(state) > 0);
  const [isChanging, setIsChanging] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { contact, candidates, isAmbiguous, isPartial } = match;
  const hasChoices = isAmbiguous || isPartial || isChanging;
  const choices = contact && !candidates.includes(contact) ? [contact, ...candidates] : candidates;

  function chooseContact(chosenContact?: Contact): void {
    setValue('contactChoice', chosenContact?.id ?? NEW_CONTACT, { shouldDirty: true });
    clearErrors('name');
    setIsChanging(false);
    setIsPickerOpen(false);
  }

  function startChange(): void {
    if (choices.length === 0) setIsPickerOpen(true);
    else setIsChanging(true);
  }

  return (
    <>
      <RowGroup>
        <PersonRow match={match} onChange={hasContacts && !hasChoices ? startChange : undefined} />
        {hasChoices &&
          choices
            .slice(0, MAX_CHOICE_COUNT)
            .map((choice) => (
              <Row
                key={choice.id}
                role="radio"
                isChecked={choice === contact}
                leading={<PersonAvatar id={choice.id} name={choice.name} />}
                title={choice.name}
                subtitle={formatContactSubtitle(choice)}
                trailing={<CheckCircle isChecked={choice === contact} />}
                onPress={() => chooseContact(choice)}
              />
            ))}
        {hasChoices && (
          <Row
            role="radio"
            isChecked={!contact && !isAmbiguous}
            leading={<ChoiceIcon icon={UserPlus} />}
            title={t('person.new')}
            trailing={<CheckCircle isChecked={!contact && !isAmbiguous} />}
            onPress={() => chooseContact()}
          />
        )}
        {hasChoices && (
          <Row
            hasChevron
            leading={<ChoiceIcon icon={Search} />}
            title={t('person.other')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <PositionFields contact={contact} />
      </RowGroup>
      <ContactPickerSheet
        isOpen={isPickerOpen}
        title={t('person.pickerTitle')}
        onSelect={chooseContact}
        onRequestClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ choiceIcon: { width: sizes.avatar.medium, alignItems: 'center' } });
