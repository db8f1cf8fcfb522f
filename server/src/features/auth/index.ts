export { findPasswordUser, registerUser } from './credentialService';
export { lockCredentials } from './lockCredentials';
export { hashPassword, verifyPassword } from './passwords';
export { requireAccessToken } from './requireAccessToken';
export { authRoutes } from './routes';
export { endOtherSessions, startSession } from './sessionService';
