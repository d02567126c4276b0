export interface Network {
  /** Reports the current state and each change, until the returned function is called. */
  watch(listener: (connected: boolean) => void): () => void;
}
