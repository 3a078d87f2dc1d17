import type { AxiosAdapter } from 'axios';

import type { AddressBook } from './addressBook';
import type { AppleAuthorizer } from './appleAuthorizer';
import type { DatePicker } from './datePicker';
import type { ImageEditor } from './imageEditor';
import type { ImagePicker } from './imagePicker';
import type { ImageStore } from './imageStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkStatus } from './networkStatus';
import type { PushService } from './pushService';
import type { RecordStore } from './recordStore';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SystemAppearance } from './systemAppearance';
import type { SystemLinks } from './systemLinks';
import type { TextRecognizer } from './textRecognizer';

/** What the store and sync need. None of it depends on React Native. */
export interface DataAdapters {
  apiBaseUrl: string;
  /** Carries requests to `apiBaseUrl`. */
  httpAdapter: AxiosAdapter;
  generateId(): string;
  getCurrentTime(): Date;
  imageStore: ImageStore;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  pushService: PushService;
  recordStore: RecordStore;
  secureStorage: SecureStorage;
}

/** Everything that an entry point passes to the app. */
export interface DeviceAdapters extends DataAdapters {
  addressBook: AddressBook;
  appleAuthorizer: AppleAuthorizer;
  DatePicker: DatePicker;
  imageEditor: ImageEditor;
  imagePicker: ImagePicker;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  systemAppearance: SystemAppearance;
  systemLinks: SystemLinks;
  textRecognizer: TextRecognizer;
}
