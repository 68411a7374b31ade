import type { NetworkDetail, NetworkSummary } from '@urjapath/domain/office';
import { keyOutline, syncOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Section, Toolbar } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { Notice } from '../../components/notice';
import { QueryState } from '../../components/query-state';
import { ActionButton } from '../../forms/action';
import { FieldDisclosure } from '../../forms/field';
import { useRequestMutation, useRequestQuery } from '../../hooks/requests';
import { formatDateTime, formatError } from '../../i18n/format';

const OUTCOME_TONES = { done: 'green', paused: 'blue', failed: 'red' } as const;

export function NetworkStatusBadge({ network: { status, health } }: { network: NetworkSummary }) {
  const { t } = useTranslation();
  if (status !== 'connected') return <Badge tone="grey">{t(`networks.statuses.${status}`)}</Badge>;
  return <HealthBadge isHealthy={health.every(({ error }) => !error)} />;
}

function HealthBadge({ isHealthy }: { isHealthy: boolean }) {
  const { t } = useTranslation();
  return (
    <Badge tone={isHealthy ? 'green' : 'red'}>
      {isHealthy ? t('networks.healthy') : t('networks.failing')}
    </Badge>
  );
}

function NetworkActions({ network: { id: networkId, status } }: { network: NetworkSummary }) {
  const { t } = useTranslation();
  const sync = useRequestMutation('staff.network.sync');
  if (status !== 'connected') return <Notice tone="grey">{t('networks.reconnect')}</Notice>;
  return (
    <>
      <Toolbar>
        <Button
          variant="primary"
          icon={syncOutline}
          disabled={sync.isPending}
          onClick={() => sync.mutate({ networkId })}
        >
          {sync.isPending ? t('networks.syncing') : t('networks.sync')}
        </Button>
        <ActionButton
          request="staff.network.rotate"
          icon={keyOutline}
          title={t('networks.rotate')}
          description={t('networks.rotateDescription')}
          successMessage={t('networks.rotated')}
          defaultValues={{ networkId }}
        />
        <ActionButton
          request="staff.network.disconnect"
          isDestructive
          title={t('networks.disconnect')}
          description={t('networks.disconnectDescription')}
          defaultValues={{ networkId }}
        />
      </Toolbar>
      {sync.error && <Notice tone="red">{formatError(sync.error)}</Notice>}
      {sync.data && (
        <Notice tone={OUTCOME_TONES[sync.data.outcome]}>
          {t(`networks.syncResults.${sync.data.outcome}`)}
        </Notice>
      )}
    </>
  );
}

function PullSection({ pull }: { pull: NetworkDetail['pulls'][number] }) {
  const { t } = useTranslation();
  const { module, received, changed, retired, skippedCount } = pull;
  return (
    <Section
      title={pull.full ? t('networks.fullPull', { module }) : t('networks.deltaPull', { module })}
      subtitle={formatDateTime(pull.startedAt)}
      actions={
        <Badge tone={OUTCOME_TONES[pull.outcome]}>{t(`networks.outcomes.${pull.outcome}`)}</Badge>
      }
    >
      <p>{t('networks.pullCounts', { received, changed, retired, skippedCount })}</p>
      {pull.error && <Notice tone="red">{pull.error}</Notice>}
      {pull.skipped.length > 0 && (
        <FieldDisclosure label={t('networks.skipped')}>
          <p className="text-quiet">
            {t('common.showing', { shown: pull.skipped.length, total: skippedCount })}
          </p>
          <List>
            {pull.skipped.map(({ sourceId, reason }, index) => (
              <ListItem
                key={index}
                title={sourceId ?? t('networks.unnamed')}
                subtitle={t(`networks.skipReasons.${reason}`, {
                  defaultValue: t('networks.unreadableField', { reason }),
                })}
              />
            ))}
          </List>
        </FieldDisclosure>
      )}
    </Section>
  );
}

export function NetworkDrawer({ networkId, onClose }: { networkId: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.network.get', { networkId });
  return (
    <Drawer title={query.data?.network.name ?? t('networks.network')} onClose={onClose}>
      <QueryState query={query}>
        {({ network, pulls }) => (
          <>
            <NetworkActions network={network} />
            <Section title={t('common.details')} actions={<NetworkStatusBadge network={network} />}>
              <PropertyList>
                <Property label={t('networks.url')}>{network.versionsUrl}</Property>
                <Property label={t('networks.version')}>{network.version}</Property>
                <Property label={t('common.operators')}>
                  {network.parties
                    .map(({ name, countryCode, partyId }) => `${name} (${countryCode}*${partyId})`)
                    .join('\n')}
                </Property>
              </PropertyList>
            </Section>
            <Section title={t('networks.health')}>
              <List emptyMessage={t('networks.noCalls')}>
                {network.health.map(({ module, okAt, error }) => (
                  <ListItem
                    key={module}
                    title={t(`networks.modules.${module}`, { defaultValue: module })}
                    subtitle={
                      error ??
                      (okAt ? t('networks.lastSuccess', { time: formatDateTime(okAt) }) : null)
                    }
                  >
                    <HealthBadge isHealthy={!error} />
                  </ListItem>
                ))}
              </List>
            </Section>
            {pulls.map((pull, index) => (
              <PullSection key={index} pull={pull} />
            ))}
          </>
        )}
      </QueryState>
    </Drawer>
  );
}
