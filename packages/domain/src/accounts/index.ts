export { newPassword, typedEmail, typedName, typedPhone } from './credentials';
export * from './profile';
