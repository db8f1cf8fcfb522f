export type WebPageProps = object;
