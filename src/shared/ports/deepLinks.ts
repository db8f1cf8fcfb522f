export interface DeepLinks {
  /** Also delivers the latest link that arrived without a listener, as at launch or before sign-in. */
  subscribe(listener: (link: string) => void): () => void;
}
