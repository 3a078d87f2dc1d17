import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { Banner } from '@/ui/feedback/Banner';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useToast } from '@/ui/feedback/ToastProvider';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { SearchInput } from '@/ui/inputs/SearchInput';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { useImport } from '../hooks/useImport';
import { useSelection } from '../hooks/useSelection';
import type { Candidate } from '../model/candidates';
import type { ContactMatcher } from '../model/ContactMatcher';
import { countCreatedContacts, type ImportResult } from '../model/importEntries';
import { CandidateList } from './CandidateList';
import { ImportProgressView } from './ImportProgressView';

interface ImportPickerProps {
  candidates: Candidate[];
  matcher: ContactMatcher;
  /** Present under limited access. */
  onExtendAccess?(): void;
  /** Some candidates may be contacts now. */
  onPartialImport(): void;
}

export function ImportPicker({
  candidates,
  matcher,
  onExtendAccess,
  onPartialImport,
}: ImportPickerProps): ReactElement {
  const { t } = useTranslation('import');
  const router = useRouter();
  const showToast = useToast();
  const { selectedIds, setSelected } = useSelection();
  const { progress, startImport, cancelImport } = useImport();
  const [typedQuery, setTypedQuery] = useState('');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const query = useDeferredValue(typedQuery.trim());
  const selectedEntries = useMemo(() => candidates.filter(({ id }) => selectedIds.has(id)), [candidates, selectedIds]);
  const selectedCount = selectedEntries.length;
  const allowLeaving = useLeaveGuard(selectedCount > 0);

  function finishImport({ savedChanges }: ImportResult): void {
    const createdCount = countCreatedContacts(savedChanges);
    const updatedCount = savedChanges.length - createdCount;
    const summaries = [
      createdCount > 0 && t('result.created', { count: createdCount }),
      updatedCount > 0 && t('result.updated', { count: updatedCount }),
    ];
    showToast({ message: summaries.filter(Boolean).join(', ') });
    playSuccessHaptic();
    allowLeaving();
    router.dismissTo('/contacts');
  }

  async function importSelection(): Promise<void> {
    const result = await startImport(selectedEntries);
    if (!result) return;
    const { status, savedChanges } = result;
    if (status === 'completed') return finishImport(result);

    const savedIds = savedChanges.flatMap(({ entryIds }) => entryIds);
    const message = t(`result.${status}`, { completedCount: savedIds.length, totalCount: selectedCount });
    if (status === 'cancelled') showToast({ variant: 'info', message });
    setFailureMessage(status === 'failed' ? message : null);
    setSelected(savedIds, false);
    onPartialImport();
  }

  if (progress) return <ImportProgressView progress={progress} onCancel={cancelImport} />;

  const importButton = (
    <PillButton
      size="large"
      label={selectedCount === 0 ? t('submitNone') : t('submit', { count: selectedCount })}
      isDisabled={selectedCount === 0}
      onPress={importSelection}
    />
  );

  return (
    <PlainScreen header={<StackHeader title={t('title')} />} footer={importButton}>
      <View style={styles.toolbar}>
        <SearchInput value={typedQuery} onChangeText={setTypedQuery} placeholder={t('search')} />
        {failureMessage && <Banner variant="error" message={failureMessage} />}
        {onExtendAccess && (
          <Banner
            icon={Lock}
            message={t('limited.message')}
            action={{ label: t('limited.action'), onPress: onExtendAccess }}
          />
        )}
      </View>
      <CandidateList
        candidates={candidates}
        matcher={matcher}
        query={query}
        selectedIds={selectedIds}
        setSelected={setSelected}
      />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.page },
});
