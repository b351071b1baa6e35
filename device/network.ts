export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
