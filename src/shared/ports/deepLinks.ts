export type DeepLinks = object;
