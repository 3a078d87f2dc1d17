import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { useDevice } from '@/lib/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';
import { spacing } from '@/lib/theme/metrics';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { AppText } from '@/ui/text/AppText';

import { downloadExport, type ExportFormat } from '../model/accountData';

export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { shareSheet, getCurrentTime } = useDevice();
  const showMenu = useActionMenu();
  const isOnline = useAppSelector(selectIsOnline);
  const { isPending, runRequest } = useRequestWithToast();
  const progressMessage = isPending ? t('export.preparing') : undefined;
  useAnnouncement(progressMessage);

  async function exportData(): Promise<void> {
    const exportFormat = await showMenu<ExportFormat>({
      title: t('export.title'),
      actions: [
        { value: 'contacts', icon: BookUser, label: t('export.contacts'), description: t('export.contactsDetail') },
        { value: 'archive', icon: FileArchive, label: t('export.archive'), description: t('export.archiveDetail') },
      ],
    });
    if (!exportFormat) return;
    await runRequest(async () => shareSheet.shareFile(await dispatch(downloadExport(exportFormat, getCurrentTime()))));
  }

  return (
    <>
      <SectionHeading title={t('dataSection')} />
      <RowGroup>
        <Row
          hasChevron
          icon={Download}
          title={t('export.title')}
          subtitle={isOnline ? progressMessage : t('needsConnection')}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={exportData}
        />
      </RowGroup>
      <AppText variant="caption" tone="mutedForeground" style={styles.footnote}>
        {t('privacy')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs } });
