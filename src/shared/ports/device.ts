import type { TokenPair } from '@giebel/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** setMany is atomic. */
export type KeyValueStorage = AsyncStorage;

export interface StoredTokens extends TokenPair {
  userId: string;
}

export interface TokenStore {
  loadTokens(): Promise<StoredTokens | null>;
  saveTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface Clipboard {
  getString(): Promise<string>;
  setString(text: string): void;
}

export interface DateTimeInputProps {
  label: string;
  /** The input changes this part of value and keeps the other. */
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
}
