import type { ComponentType } from 'react';

export interface AppleCredential {
  appleUserId: string;
  identityToken: string;
  authorizationCode: string;
  /** Empty after the first authorization: Apple sends the name once. */
  fullName: string;
}

export interface AppleButtonProps {
  /** That of the screen. The button takes the contrasting colour. */
  colorScheme: 'light' | 'dark';
  height: number;
  cornerRadius: number;
  onPress(): void;
}

export interface AppleAuth {
  isSupported: boolean;
  SignInButton: ComponentType<AppleButtonProps>;
  /** Shows Apple's dialog. Resolves to null when the user cancels it. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
