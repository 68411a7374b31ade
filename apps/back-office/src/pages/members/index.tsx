import type { Member } from '@urjapath/domain/office';
import { peopleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Page, Toolbar } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { PagedTable, type Column } from '../../components/table';
import { ActionButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { useStaff } from '../../hooks/staff';
import { joinParts } from '../../i18n/format';
import { AppointButton, EditWorkplaceButtons, getGrantableRoles } from './appoint-button';

function RevokeButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const staff = useStaff();
  const revocableRoles = getGrantableRoles(staff.role).filter((role) => {
    const isOwnAdminRole = role === 'admin' && member.id === staff.userId;
    return member.roles.includes(role) && !isOwnAdminRole;
  });
  if (revocableRoles.length === 0) return null;
  return (
    <ActionButton
      request="staff.member.revoke"
      isDestructive
      label={t('common.remove')}
      title={t('members.revoke', { login: member.logins[0] })}
      description={t('members.revokeDescription')}
      submitLabel={t('members.revokeSubmit')}
      successMessage={t('common.removed')}
      defaultValues={{ userId: member.id, role: revocableRoles[0] }}
    >
      <SelectField
        name="role"
        label={t('members.role')}
        options={revocableRoles}
        getLabel={(role) => t(`terms.roles.${role}`)}
      />
    </ActionButton>
  );
}

export default function MembersPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const columns: Column<Member>[] = [
    {
      header: t('members.account'),
      render: ({ id, logins }) => <ItemText title={logins[0] ?? id} subtitle={logins[1]} />,
    },
    {
      header: t('members.role'),
      render: ({ roles }) => (
        <Toolbar>
          {roles.map((role) => (
            <Badge key={role} tone="grey">
              {t(`terms.roles.${role}`)}
            </Badge>
          ))}
        </Toolbar>
      ),
    },
    {
      header: t('members.workplace'),
      isSecondary: true,
      render: ({ operatorName, stations, hubName }) => (
        <ItemText
          title={operatorName ?? t('shell.allOperators')}
          subtitle={joinParts(...stations.map(({ name }) => name), hubName)}
        />
      ),
    },
    {
      header: t('common.actions'),
      isAction: true,
      isNumeric: true,
      render: (member) => (
        <div key={member.id} className="flex flex-wrap justify-end">
          <EditWorkplaceButtons member={member} />
          <RevokeButton member={member} />
        </div>
      ),
    },
  ];
  return (
    <Page title={t('members.title')} subtitle={t('members.subtitle')} actions={<AppointButton />}>
      <PagedTable
        request="staff.member.list"
        input={{ operatorId: operator?.id }}
        label={t('members.title')}
        emptyIcon={peopleOutline}
        emptyMessage={t('members.empty')}
        columns={columns}
      />
    </Page>
  );
}
