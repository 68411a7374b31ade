import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { PublicPage } from '../components/layout';

/** Also shown when a page's code cannot be downloaded. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <PublicPage title={t('shell.crash.title')} subtitle={t('shell.crash.subtitle')}>
      <Button variant="primary" onClick={() => location.reload()}>
        {t('shell.crash.reload')}
      </Button>
    </PublicPage>
  );
}
