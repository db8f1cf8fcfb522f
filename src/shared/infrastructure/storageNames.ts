/** Holds the last account and the preferences that outlive a sign-out. */
export const DEVICE_STORAGE_NAME = 'giebel-device';

export function getUserStorageName(userId: string): string {
  return `giebel-user-${userId}`;
}
