export { createDeepLinkQueue as createFakeDeepLinks } from '../../src/shared/infrastructure/deepLinkQueue';
