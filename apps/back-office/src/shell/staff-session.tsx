import { useQuery } from '@tanstack/react-query';
import { isDefinite, toFailure } from '@urjapath/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router-dom';
import { Button } from '../components/button';
import { PublicPage, Toolbar } from '../components/layout';
import { LoadingState, QueryState } from '../components/query-state';
import { ToastProvider } from '../components/toast';
import { useOperatorFilter } from '../hooks/operator-filter';
import { hasPrivilege, StaffContext, staffRoles, useStaff, type StaffRole } from '../hooks/staff';
import { useUser } from '../hooks/user';
import { refreshIdToken, signOutUser, type User } from '../services/auth';
import { sendRequest } from '../services/api';
import { PROFILE_QUERY_KEY } from '../services/query-client';
import { Shell } from './shell';
import { EmailVerification } from '../pages/email-verification';
import { SignIn } from '../pages/sign-in';

async function fetchStaffProfile() {
  await refreshIdToken();
  return sendRequest('staff.me', {});
}

function SignedInSession({ user }: { user: User }) {
  const { t } = useTranslation();
  const [operatorFilter, selectOperator] = useOperatorFilter(user.id);
  const query = useQuery({
    queryKey: [PROFILE_QUERY_KEY, user.id],
    queryFn: fetchStaffProfile,
    staleTime: 'static',
  });

  if (query.error && isDefinite(toFailure(query.error))) {
    return (
      <PublicPage
        title={t('shell.noAccess.title')}
        subtitle={t('shell.noAccess.subtitle', { login: user.login })}
      >
        <EmailVerification userId={user.id} />
        <Toolbar>
          <Button variant="primary" onClick={() => query.refetch()}>
            {t('common.retry')}
          </Button>
          <Button onClick={signOutUser}>{t('shell.signOut')}</Button>
        </Toolbar>
      </PublicPage>
    );
  }

  const role =
    staffRoles.findLast((candidate) => query.data?.roles.includes(candidate)) ?? 'attendant';
  return (
    <QueryState query={query}>
      {(profile) => (
        <StaffContext
          value={{
            userId: user.id,
            role,
            operator: role === 'admin' ? operatorFilter : profile.operator,
            selectOperator,
          }}
        >
          <ToastProvider>
            <Shell login={user.login} />
          </ToastProvider>
        </StaffContext>
      )}
    </QueryState>
  );
}

export function StaffSession() {
  const { t } = useTranslation();
  const user = useUser();
  if (user === undefined) return <LoadingState />;
  if (user) return <SignedInSession key={user.id} user={user} />;
  return (
    <PublicPage title={t('shell.title')} subtitle={t('shell.subtitle')}>
      <SignIn isPersistent />
      <p className="border-t pt-4 text-center">
        <Link to="/delete-account" className="link">
          {t('deletion.title')}
        </Link>
      </p>
    </PublicPage>
  );
}

export function RequireRole({
  minimumRole,
  children,
}: {
  minimumRole: StaffRole;
  children: ReactNode;
}) {
  const { role } = useStaff();
  if (hasPrivilege(role, minimumRole)) return children;
  return <Navigate to={role === 'attendant' ? '/counter' : '/'} replace />;
}
