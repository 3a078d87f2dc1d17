import { memo, type ReactElement, type ReactNode } from 'react';

import type { Contact } from '@/lib/api/types';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { Row } from '@/ui/lists/Row';
import { GroupCell } from '@/ui/lists/RowGroup';

import { formatContactSubtitle } from '../model/contactFields';

export interface ContactRowProps {
  contact: Contact;
  isFirst: boolean;
  isLast: boolean;
  /** Replaces the role, company and city. */
  subtitle?: ReactNode;
  onPress(contact: Contact): void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  isFirst,
  isLast,
  subtitle,
  onPress,
}: ContactRowProps): ReactElement {
  return (
    <GroupCell isFirst={isFirst} isLast={isLast}>
      <Row
        leading={<PersonAvatar id={contact.id} name={contact.name} />}
        title={contact.name}
        subtitle={subtitle ?? formatContactSubtitle(contact)}
        numberOfLines={1}
        onPress={() => onPress(contact)}
      />
    </GroupCell>
  );
});
