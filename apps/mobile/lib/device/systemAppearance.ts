export interface SystemAppearance {
  /** Themes what the system draws for the app: dialogs, text menus and the share sheet. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
