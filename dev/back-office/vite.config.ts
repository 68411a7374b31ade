export { sharedConfig as default } from '../../apps/back-office/vite.shared';
