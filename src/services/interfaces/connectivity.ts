export interface ConnectivityService {
  /**
   * Calls `listener` when the phone's connection changes, and returns the unsubscribe function.
   * `isConnected` is a hint that triggers retries; only a request proves that the server is reachable.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
