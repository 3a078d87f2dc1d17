import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckCircle } from '@/ui/controls/CheckCircle';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { Row } from '@/ui/lists/Row';
import { GroupCell } from '@/ui/lists/RowGroup';
import { AppText } from '@/ui/text/AppText';

import type { Selection } from '../hooks/useSelection';
import { type Candidate, getCandidateDetail } from '../model/candidates';
import type { ContactMatcher } from '../model/ContactMatcher';

interface CandidateRowProps extends Pick<Selection, 'setSelected'> {
  candidate: Candidate;
  /** Asked per visible row, so that the list opens without matching every entry. */
  matcher: ContactMatcher;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  matcher,
  isSelected,
  isFirst,
  isLast,
  setSelected,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation('import');
  // Unlike a detail, this notice wraps: its end says what an import does.
  const alreadyAddedNotice = (
    <AppText variant="secondary" tone="mutedForeground">
      {t('alreadyAdded')}
    </AppText>
  );
  return (
    <GroupCell isFirst={isFirst} isLast={isLast}>
      <Row
        role="checkbox"
        isChecked={isSelected}
        leading={<PersonAvatar id={candidate.id} name={candidate.name} />}
        title={candidate.name}
        subtitle={matcher.findContact(candidate) ? alreadyAddedNotice : getCandidateDetail(candidate)}
        numberOfLines={1}
        trailing={<CheckCircle isChecked={isSelected} />}
        onPress={() => setSelected([candidate.id], !isSelected)}
      />
    </GroupCell>
  );
});
