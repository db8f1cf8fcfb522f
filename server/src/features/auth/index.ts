export { findPasswordUser, registerUser } from './credentialService';
export { hashPassword, verifyPassword } from './passwords';
export { requireAccessToken } from './requireAccessToken';
export { authRoutes } from './routes';
export { endOtherSessions, startSession } from './sessionService';
