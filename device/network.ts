export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. A value can repeat. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
