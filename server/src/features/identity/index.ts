export { createIdentityPorts } from './createIdentityPorts';
export {
  appleClaimsSchema,
  type AppleIdClient,
  type IdentityPorts,
  type Mail,
  type Mailer,
} from './ports';
export { identityRoutes } from './routes';
