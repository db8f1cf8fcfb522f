declare module '@env' {
  export const API_URL: string | undefined;
  export const TERMS_URL: string | undefined;
  export const PRIVACY_URL: string | undefined;
}
