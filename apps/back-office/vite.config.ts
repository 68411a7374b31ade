import { mergeConfig, type Plugin } from 'vite';
import { parseSettings } from './settings';
import { sharedConfig } from './vite.shared';

/** Invalid settings fail the build instead of the deployed page. */
const validateSettings: Plugin = {
  name: 'validate-settings',
  configResolved: ({ env }) => void parseSettings(env),
};

export default mergeConfig(sharedConfig, { plugins: [validateSettings] });
