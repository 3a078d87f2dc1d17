export interface SystemLinks {
  /** Opens a `tel:`, `mailto:` or `https:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
