import { useNavigation } from '@react-navigation/native';
import { canManageRole, type FleetMember } from '@urjapath/domain/fleets';
import { formatPhone } from '@urjapath/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Footer } from '@/components/footer';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { ListFilter } from '@/components/list-filter';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { TaskSheet } from '@/components/task-sheet';
import { useAction } from '@/hooks/use-action';
import { useListFilter } from '@/hooks/use-list-filter';
import { joinFacts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { formatLimits, formatMemberName } from './format';
import { useMembers, useMembership } from './use-fleet';

interface MemberCardProps {
  fleetId: string;
  member: FleetMember;
  isEditable: boolean;
}

function MemberCard({ fleetId, member, isEditable }: MemberCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeTask = useAction('fleet.removeMember');
  const [isRemoving, setRemoving] = useState(false);
  const { id: memberId, role, phone, status, limits } = member;
  const name = formatMemberName(member);
  return (
    <Card>
      <ItemRow
        icon={role === 'driver' ? 'person-outline' : 'briefcase-outline'}
        tone={role === 'driver' ? 'green' : 'blue'}
        title={name}
        detail={joinFacts([t(`fleets.roles.${role}`), formatPhone(phone)])}
      />
      {status === 'invited' && <StatusPill tone="amber" label={t('fleets.members.invited')} />}
      <IconLine icon="options-outline" text={formatLimits(limits)} />
      {isEditable && (
        <Row wrap role="group" aria-label={name}>
          <Button
            kind="outline"
            small
            grow
            label={t('fleets.limits.title')}
            onPress={() =>
              navigation.navigate('FleetLimits', { fleetId, subjectId: memberId, name, limits })
            }
          />
          {role !== 'owner' && (
            <Button
              kind="outline"
              small
              grow
              label={t('fleets.members.remove')}
              onPress={() => setRemoving(true)}
            />
          )}
        </Row>
      )}
      <TaskSheet
        open={isRemoving}
        title={t('fleets.members.removeTitle', { name })}
        message={t('fleets.leave.message')}
        task={removeTask}
        confirm={{
          kind: 'danger',
          label: t('fleets.members.remove'),
          onPress: () => void removeTask.run({ fleetId, memberId }),
        }}
        onClose={() => setRemoving(false)}
      />
    </Card>
  );
}

export function FleetMembersScreen({ navigation, route }: ScreenProps<'FleetMembers'>) {
  const { t } = useTranslation();
  const { fleetId } = route.params;
  const members = useMembers(fleetId);
  const userRole = useMembership(fleetId)?.role ?? null;
  const filter = useListFilter(members.data ?? [], ({ name, phone }) => name + phone);
  return (
    <Page
      inset
      scroll={false}
      title={t('fleets.members.title')}
      stale={members.stale}
      footer={
        <Footer>
          <Button
            icon="add"
            label={t('fleets.invite.title')}
            onPress={() => navigation.navigate('FleetInvite', { fleetId })}
          />
        </Footer>
      }
    >
      <CardList
        data={filter.matches}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={filter.isAvailable ? <ListFilter filter={filter} /> : null}
        ListEmptyComponent={<QueryView query={members} skeletons={3} />}
        renderItem={({ item }) => (
          <MemberCard
            fleetId={fleetId}
            member={item}
            isEditable={canManageRole(userRole, item.role)}
          />
        )}
      />
    </Page>
  );
}
