import type { Ref } from 'react';

export interface PageSnapshot {
  url: string;
  html: string;
}

export interface WebPageHandle {
  /** Resolves to null if the displayed page does not answer. */
  captureSnapshot(): Promise<PageSnapshot | null>;
}

/** An embedded browser that fills its parent. */
export interface WebPageProps {
  ref: Ref<WebPageHandle>;
  url: string;
  /** Reports the address of each page that has become visible. */
  onLoad(url: string): void;
  onError(): void;
}
