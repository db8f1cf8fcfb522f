export type AppleAuth = object;
