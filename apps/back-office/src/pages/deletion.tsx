import { formatRupees } from '@urjapath/domain/money';
import { privacyPolicy } from '@urjapath/domain/policy';
import { DAY } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { PublicPage } from '../components/layout';
import { Notice } from '../components/notice';
import { LoadingState, QueryState } from '../components/query-state';
import { RequestForm } from '../forms/request-form';
import { useRequestQuery } from '../hooks/requests';
import { useUser } from '../hooks/user';
import { formatDate } from '../i18n/format';
import { signOutUser } from '../services/auth';
import { SignIn } from './sign-in';

function DeletionRequest({ login }: { login: string }) {
  const { t } = useTranslation();
  const query = useRequestQuery('privacy.status', {});
  return (
    <>
      <div className="flex items-center justify-between gap-2 border-t pt-3">
        <p className="min-w-0 font-semibold text-heading">{t('deletion.signedIn', { login })}</p>
        <Button variant="text" onClick={signOutUser}>
          {t('shell.signOut')}
        </Button>
      </div>
      <QueryState query={query}>
        {({ deletion, openOrders, debtPaise }) => (
          <>
            {debtPaise > 0 && (
              <Notice tone="amber">
                {t('deletion.debt', { amount: formatRupees(debtPaise) })}
              </Notice>
            )}
            {openOrders > 0 && <Notice tone="blue">{t('deletion.openOrders')}</Notice>}
            {deletion ? (
              <RequestForm
                key="undo"
                request="privacy.undoDeletion"
                submitLabel={t('deletion.undo')}
              >
                <Notice tone="amber">
                  {t('deletion.scheduled', {
                    eraseDate: formatDate(deletion.eraseAt),
                    latestDate: formatDate(deletion.latestAt),
                  })}
                </Notice>
              </RequestForm>
            ) : (
              <RequestForm
                key="request"
                request="privacy.requestDeletion"
                isDestructive
                submitLabel={t('deletion.request')}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}

/** Public, because Google Play requires a way to request deletion without the app. */
export function DeletionPage() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <PublicPage title={t('deletion.title')}>
      <ul className="list-disc space-y-2 pl-5">
        <li>{t('deletion.removed')}</li>
        <li>{t('deletion.retained')}</li>
        <li>
          {t('deletion.timing', {
            undoDays: privacyPolicy.undoWindow / DAY,
            totalDays: privacyPolicy.promisedWithin / DAY,
          })}
        </li>
        <li>{t('deletion.export')}</li>
      </ul>
      {user === undefined && <LoadingState />}
      {user && <DeletionRequest key={user.id} login={user.login} />}
      {user === null && (
        <>
          <h2 className="border-t pt-4 text-base font-bold text-heading">{t('deletion.signIn')}</h2>
          <SignIn isPersistent={false} />
        </>
      )}
    </PublicPage>
  );
}
