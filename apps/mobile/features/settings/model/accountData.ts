import { format } from 'date-fns/format';

import type { Locale } from '@/lib/api/types';
import type { SharedFile } from '@/lib/device/shareSheet';
import { selectUnsyncedCount } from '@/lib/store/selectors';
import { clearLocalData, saveAccount } from '@/lib/store/session';
import type { AppThunk } from '@/lib/store/types';
import { runSync } from '@/lib/sync/runSync';

const EXPORT_FILE_TYPES = {
  contacts: { extension: 'vcf', mediaType: 'text/vcard' },
  archive: { extension: 'zip', mediaType: 'application/zip' },
};

export type ExportFormat = keyof typeof EXPORT_FILE_TYPES;

/** The server builds the file, so this rejects when the phone's changes cannot reach it first. */
export function downloadExport(exportFormat: ExportFormat, now: Date): AppThunk<Promise<SharedFile>> {
  return async (dispatch, getState, { api }) => {
    const unsyncedCount = selectUnsyncedCount(getState());
    if (unsyncedCount > 0 && !(await dispatch(runSync()))) {
      throw new Error(`The export would omit ${unsyncedCount} unsynced changes and images`);
    }

    const { extension, mediaType } = EXPORT_FILE_TYPES[exportFormat];
    const fileName = `wellmet-${exportFormat}-${format(now, 'yyyy-MM-dd')}.${extension}`;
    return { fileName, mediaType, bytes: await api.downloadExport(exportFormat) };
  };
}

export function updateAccountLocale(locale: Locale): AppThunk {
  return async (dispatch, _getState, { api }) => dispatch(saveAccount(await api.updateAccount({ locale })));
}

export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.deleteAccount();
    await dispatch(clearLocalData());
  };
}
