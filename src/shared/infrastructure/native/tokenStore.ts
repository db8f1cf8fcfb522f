import { tokenPairSchema } from '@giebel/core';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../../ports';

const service = 'de.giebel.app.session';

export const keychainTokenStore: TokenStore = {
  async loadTokens() {
    const entry = await getGenericPassword({ service });
    return entry
      ? {
          userId: entry.username,
          ...tokenPairSchema.parse(JSON.parse(entry.password)),
        }
      : null;
  },
  async saveTokens({ userId, accessToken, refreshToken }) {
    await setGenericPassword(
      userId,
      JSON.stringify({ accessToken, refreshToken }),
      {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  },
  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
