import { defineConfig, loadEnv } from 'vite';
import { parseSettings } from './settings';
import { sharedConfig } from './vite.shared';

export default defineConfig(({ mode }) => {
  // Invalid settings fail the build instead of the deployed page.
  parseSettings(loadEnv(mode, import.meta.dirname));
  return sharedConfig;
});
