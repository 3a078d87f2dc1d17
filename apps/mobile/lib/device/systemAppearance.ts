export interface SystemAppearance {
  /** Themes what the system draws for the app: dialogs, text menus, the share sheet and the navigation bar. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
