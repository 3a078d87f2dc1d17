import type { AddressBookAccess } from '@/lib/device/addressBook';
import type { AppleCredential } from '@/lib/device/appleAuthorizer';
import type { NotificationPermission, Reminder, ReminderTarget } from '@/lib/device/pushService';
import type { ShareResult } from '@/lib/device/shareSheet';
import type { DictationAvailability, DictationEndReason } from '@/lib/device/speechRecognizer';

export interface DictationSegment {
  text: string;
  /** Silence after the segment. */
  pauseMs: number;
}

export interface FakeSettings {
  isOnline: boolean;
  addressBookAccess: AddressBookAccess;
  /** At most 10,000. Limited access shares three entries, and three more with each extension. */
  addressBookSize: number;
  /** Null stands for a cancelled authorization. */
  appleCredential: AppleCredential | null;
  cameraPermission: 'granted' | 'denied';
  isImagePickCancelled: boolean;
  /** `register` turns `undetermined` into `granted`. */
  notificationPermission: NotificationPermission;
  dictationAvailability: DictationAvailability;
  dictationScript: DictationSegment[];
  /** `interrupted` and `failed` end a session after its first segment; the other reasons end it at once. */
  dictationFailure: Exclude<DictationEndReason, 'stopped'> | null;
  shareResult: ShareResult;
  canOpenUrls: boolean;
  recognitionResult: 'card' | 'empty' | 'failure';
  /** Both apply to the key-value storage, record store, image store and secure storage. */
  isStorageReadFailing: boolean;
  isStorageWriteFailing: boolean;
}

interface FakeLog {
  sharedTexts: string[];
  sharedFiles: { fileName: string; mediaType: string; base64: string }[];
  copiedTexts: string[];
  openedUrls: string[];
  settingsOpenCount: number;
  /** The pending reminders; `triggerAt` is an ISO timestamp. */
  scheduledReminders: (Omit<Reminder, 'triggerAt'> & { triggerAt: string })[];
}

/** Assign a setting to drive the fakes. `JSON.stringify` yields the settings and the log. */
export interface FakeControls extends FakeSettings {
  log: FakeLog;
  emitReminderTap(target: ReminderTarget): void;
  subscribeToReminderTaps(handleTap: (target: ReminderTarget) => void): () => void;
  subscribeToOnlineChanges(handleChange: (isOnline: boolean) => void): () => void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeControls(): FakeControls {
  const onlineListeners = new Set<(isOnline: boolean) => void>();
  const tapListeners = new Set<(target: ReminderTarget) => void>();
  let isOnline = true;

  return {
    get isOnline() {
      return isOnline;
    },
    set isOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      onlineListeners.forEach((listener) => listener(value));
    },
    addressBookAccess: 'granted',
    addressBookSize: 10,
    appleCredential: null,
    cameraPermission: 'granted',
    isImagePickCancelled: false,
    notificationPermission: 'undetermined',
    dictationAvailability: 'available',
    dictationScript: [
      { text: 'Met Noor Haddad from Atlas Freight,', pauseMs: 1500 },
      { text: 'she is looking for a warehouse near Hamburg', pauseMs: 0 },
    ],
    dictationFailure: null,
    shareResult: 'shared',
    canOpenUrls: true,
    recognitionResult: 'card',
    isStorageReadFailing: false,
    isStorageWriteFailing: false,
    log: {
      sharedTexts: [],
      sharedFiles: [],
      copiedTexts: [],
      openedUrls: [],
      settingsOpenCount: 0,
      scheduledReminders: [],
    },
    emitReminderTap: (target) => tapListeners.forEach((listener) => listener(target)),
    subscribeToReminderTaps: (handleTap) => addListener(tapListeners, handleTap),
    subscribeToOnlineChanges: (handleChange) => addListener(onlineListeners, handleChange),
  };
}
