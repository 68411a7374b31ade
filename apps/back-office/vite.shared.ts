import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** The relative `base` lets the build be served from any path. */
export const sharedConfig = defineConfig({ base: './', plugins: [react(), tailwindcss()] });
