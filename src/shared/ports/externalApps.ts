export type ExternalApps = object;
