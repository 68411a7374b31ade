import '@fontsource-variable/noto-sans/index.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { createHashRouter, RouterProvider } from 'react-router-dom';
import logoUrl from './assets/logo.png';
import { i18n } from './i18n';
import { routes } from './routes';
import { subscribeToUser } from './services/auth';
import { initializeBackend, type BackendConfig } from './services/backend';
import { queryClient } from './services/query-client';
import './theme/styles.css';
import { tokenCss } from './theme/tokens';

export function startBackOffice(config: BackendConfig): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no #root element');
  initializeBackend(config);
  // Cached results belong to the account that requested them.
  subscribeToUser(() => queryClient.clear());

  // Hash routes need no rewrite rules, so any static host can serve the build.
  const router = createHashRouter(routes);
  createRoot(container).render(
    <StrictMode>
      <style>{tokenCss}</style>
      <link rel="icon" href={logoUrl} />
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
      </I18nextProvider>
    </StrictMode>,
  );
}
