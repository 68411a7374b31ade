import { useNavigation } from '@react-navigation/native';
import {
  getVehicleFleetId,
  isManager,
  type FleetInvitation,
  type FleetMembership,
} from '@urjapath/domain/fleets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Footer } from '@/components/footer';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { AccountGate } from '@/components/sign-in/account-gate';
import { Row } from '@/components/stack';
import { TaskSheet } from '@/components/task-sheet';
import { vehicleName } from '@/components/vehicle-words';
import { useAction } from '@/hooks/use-action';
import { useFleetInvitations, useFleetMemberships } from '@/hooks/use-fleet-memberships';
import { useFleetVehicles } from '@/hooks/use-vehicles';
import { describeFailure, joinFacts } from '@/i18n';

const MAX_LISTED_VEHICLES = 3;

function InvitationCard({ invitation }: { invitation: FleetInvitation }) {
  const { t } = useTranslation();
  const task = useAction('fleet.respond', { refreshes: ['fleet.myVehicles'] });
  const sendResponse = (accepts: boolean) =>
    void task.run({ invitationId: invitation.id, accepts });
  return (
    <Card>
      <ItemRow
        icon="mail-unread-outline"
        tone="amber"
        title={invitation.fleetName}
        detail={joinFacts([t('alertTitles.fleet_invited'), t(`fleets.roles.${invitation.role}`)])}
      />
      <IconLine icon="lock-closed-outline" text={t('fleets.privacy')} />
      {task.error && <Note tone="red" message={describeFailure(task.error)} />}
      <Row wrap>
        <Button
          kind="outline"
          small
          grow
          label={t('fleets.decline')}
          disabled={task.busy}
          onPress={() => sendResponse(false)}
        />
        <Button
          small
          grow
          label={t('fleets.join')}
          busy={task.busy}
          onPress={() => sendResponse(true)}
        />
      </Row>
    </Card>
  );
}

function MembershipCard({ membership }: { membership: FleetMembership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fleetId, fleetName, role } = membership;
  const vehicles = useFleetVehicles().vehicles.filter(
    ({ id }) => getVehicleFleetId(id) === fleetId,
  );
  const leaveTask = useAction('fleet.leave');
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Card>
      <ItemRow
        icon="business-outline"
        tone="blue"
        title={fleetName}
        detail={t(`fleets.roles.${role ?? 'driver'}`)}
      />
      {isManager(role) ? (
        <Button
          small
          label={t('fleets.manage')}
          onPress={() => navigation.navigate('Fleet', { fleetId })}
        />
      ) : (
        <>
          {vehicles.slice(0, MAX_LISTED_VEHICLES).map((vehicle) => (
            <IconLine key={vehicle.id} icon="car-outline" text={vehicleName(vehicle)} />
          ))}
          <IconLine icon="flash-outline" text={t('fleets.howToPay')} />
          <IconLine icon="lock-closed-outline" text={t('fleets.privacy')} />
        </>
      )}
      <Button
        kind="outline"
        small
        label={t('fleets.leave.action')}
        onPress={() => setLeaving(true)}
      />
      <TaskSheet
        open={isLeaving}
        title={t('fleets.leave.title')}
        message={t(role === 'owner' ? 'fleets.leave.ownerMessage' : 'fleets.leave.message')}
        task={leaveTask}
        confirm={{
          kind: 'danger',
          label: t('fleets.leave.action'),
          onPress: () => void leaveTask.run({ fleetId }),
        }}
        onClose={() => setLeaving(false)}
      />
    </Card>
  );
}

function FleetsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberships = useFleetMemberships();
  const invitations = useFleetInvitations();
  const isEmpty = !memberships.data?.length && invitations.length === 0;
  const footer = (
    <Footer>
      <Button
        kind={isEmpty ? 'main' : 'outline'}
        icon="add"
        label={t('fleets.start')}
        onPress={() => navigation.navigate('FleetSettings')}
      />
    </Footer>
  );
  const intro = {
    drawing: 'vehicle',
    title: t('fleets.none'),
    message: t('fleets.intro'),
  } as const;
  return (
    <Page inset title={t('fleets.title')} stale={memberships.stale} footer={footer}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <QueryView query={memberships} skeletons={1} empty={isEmpty ? intro : undefined}>
        {(all) =>
          all.map((membership) => <MembershipCard key={membership.id} membership={membership} />)
        }
      </QueryView>
    </Page>
  );
}

export function FleetsScreen() {
  return (
    <AccountGate>
      <FleetsPage />
    </AccountGate>
  );
}
