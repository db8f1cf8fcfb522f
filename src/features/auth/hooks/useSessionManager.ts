import { useStore } from 'zustand';
import {
  createRequiredContext,
  type UserSession,
} from '../../../shared/context';
import type { SessionManager } from '../application/SessionManager';

export const [SessionManagerProvider, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerProvider');

export function useCurrentSession(): UserSession | null {
  return useStore(useSessionManager().state, state => state.session);
}
