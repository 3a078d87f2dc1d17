export interface NetworkStatus {
  /** Reports the current state and every later change. Returns the function that unsubscribes. */
  subscribe(handleChange: (isOnline: boolean) => void): () => void;
}
