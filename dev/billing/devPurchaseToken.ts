/** Followed by the account id. Only the dev server accepts such a token. */
export const DEV_TOKEN_PREFIX = 'dev-purchase.';
