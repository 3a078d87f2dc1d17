import { Redirect } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import type { OwnCard, OwnCardFields } from '@/lib/api/types';
import { pickChangedFields } from '@/lib/records/changedFields';
import { saveChange } from '@/lib/store/changes';
import { useAppSelector } from '@/lib/store/hooks';
import { selectOwnCard } from '@/lib/store/selectors';
import { PillButton } from '@/ui/controls/PillButton';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { navigateBack, StackHeader } from '@/ui/layout/StackHeader';

import { CardFormFields } from '../components/CardFormFields';
import { LinkSection } from '../components/LinkSection';
import { useCardForm } from '../hooks/useCardForm';

function CardEditor({ card }: { card: OwnCard }): ReactElement {
  const { t } = useTranslation(['card', 'common']);
  const save = useSave();
  const [initialCard] = useState(card);
  const form = useCardForm(initialCard);
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const isSavingRef = useRef(false);

  async function saveEdits(values: OwnCardFields): Promise<boolean> {
    const fields = pickChangedFields<OwnCardFields>(initialCard, values);
    if (Object.keys(fields).length === 0) return true;
    return save(saveChange([{ action: 'update', type: 'ownCard', id: card.id, fields }]));
  }

  function submitForm(): void {
    void form.handleSubmit(async (values) => {
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      const isSaved = await saveEdits(values);
      isSavingRef.current = isSaved;
      if (!isSaved) return;
      playSuccessHaptic();
      allowLeaving();
      navigateBack();
    })();
  }

  return (
    <ScrollScreen
      header={<StackHeader backKind="close" title={t('edit')} />}
      footer={<PillButton size="large" label={t('common:save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <CardFormFields form={form} />
      <LinkSection card={card} />
    </ScrollScreen>
  );
}

export function CardEditScreen(): ReactElement {
  const card = useAppSelector(selectOwnCard);
  return card ? <CardEditor card={card} /> : <Redirect href="/me" />;
}
