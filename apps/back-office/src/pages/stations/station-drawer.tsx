import { isEditable, listMissingSetup } from '@urjapath/domain/office';
import {
  amenities,
  type Connector,
  type ConnectorStatus,
  type Station,
} from '@urjapath/domain/stations';
import type { Tone } from '@urjapath/tokens';
import { qrCodeOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { LinkButton } from '../../components/button';
import { Section, Toolbar } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { Notice } from '../../components/notice';
import { QueryState } from '../../components/query-state';
import { ActionButton, EditButton } from '../../forms/action';
import { CheckboxGroupField } from '../../forms/choice-fields';
import { useRequestQuery } from '../../hooks/requests';
import { joinParts } from '../../i18n/format';
import { getAuditLink, getLabelsLink } from '../links';
import { CapacitySection } from './capacity-section';
import { FuelSection } from './fuel-section';
import { GuideSection } from './guide-section';
import { HoursSection } from './hours-section';
import { HubSections } from './hub-sections';
import { LocationFields } from './location-fields';
import { PackSection } from './pack-section';

const CONNECTOR_TONES: Record<ConnectorStatus, Tone> = {
  available: 'green',
  charging: 'blue',
  reserved: 'amber',
  outoforder: 'red',
  unknown: 'grey',
};

function SetupNotice({ station }: { station: Station }) {
  const { t } = useTranslation();
  const steps = listMissingSetup(station);
  if (steps.length === 0) return null;
  return (
    <Notice tone="amber">
      <p className="font-bold">{t('stations.setup.title')}</p>
      <ul className="list-inside list-disc">
        {steps.map((step) => (
          <li key={step}>{t(`stations.setup.${step}`)}</li>
        ))}
      </ul>
    </Notice>
  );
}

function DetailsSection({ station }: { station: Station }) {
  const { t } = useTranslation();
  const { id: stationId, name, address, city, lat, lng } = station;
  const canEdit = isEditable(station, 'location');
  return (
    <Section
      title={t('common.details')}
      subtitle={
        station.source === 'staff' ? undefined : t(`stations.sourceNotes.${station.source}`)
      }
      actions={
        canEdit && (
          <EditButton
            request="staff.station.update"
            title={t('stations.editDetails')}
            defaultValues={{
              stationId,
              changes: {
                location: { name, address, city, lat, lng },
                amenities: station.amenities,
              },
            }}
          >
            <LocationFields name="changes.location" />
            <CheckboxGroupField
              name="changes.amenities"
              label={t('stations.amenities')}
              options={amenities}
              getLabel={(amenity) => t(`terms.amenities.${amenity}`)}
            />
          </EditButton>
        )
      }
    >
      <PropertyList>
        <Property label={t('common.kind')}>{t(`terms.stationKinds.${station.kind}`)}</Property>
        <Property label={t('common.operator')}>{station.operatorName}</Property>
        <Property label={t('common.address')}>{joinParts(address, city)}</Property>
        <Property label={t('stations.amenities')}>
          {station.amenities.map((amenity) => t(`terms.amenities.${amenity}`)).join(', ')}
        </Property>
      </PropertyList>
    </Section>
  );
}

function ConnectorSection({ connectors }: { connectors: Connector[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('stations.chargers')}>
      <List>
        {connectors.map(({ id, label, standard, powerKw, status }) => (
          <ListItem
            key={id}
            title={label}
            subtitle={joinParts(
              t(`terms.plugs.${standard}`),
              t('common.units.kw', { value: powerKw }),
            )}
          >
            <Badge tone={CONNECTOR_TONES[status]}>{t(`terms.connectorStatuses.${status}`)}</Badge>
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

export function StationDrawer({ stationId, onClose }: { stationId: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.station.get', { stationId });
  return (
    <Drawer title={query.data?.station.name ?? t('common.station')} onClose={onClose}>
      <QueryState query={query}>
        {({ station, connectors }) => (
          <>
            <Toolbar>
              {(connectors.length > 0 || station.kind === 'hub' || station.kind === 'fuel') && (
                <LinkButton icon={qrCodeOutline} to={getLabelsLink(stationId)}>
                  {t('stations.labels.title')}
                </LinkButton>
              )}
              <LinkButton icon={timeOutline} to={getAuditLink(stationId)}>
                {t('audit.title')}
              </LinkButton>
              {station.source !== 'network' && (
                <ActionButton
                  request="staff.station.remove"
                  isDestructive
                  title={t('stations.remove')}
                  description={t('stations.removeDescription')}
                  successMessage={t('common.removed')}
                  defaultValues={{ stationId }}
                  onSuccess={onClose}
                />
              )}
            </Toolbar>
            <SetupNotice station={station} />
            <DetailsSection station={station} />
            <FuelSection station={station} />
            <PackSection station={station} />
            {station.kind === 'hub' && <HubSections hubId={stationId} />}
            <HoursSection station={station} />
            <CapacitySection station={station} />
            <GuideSection station={station} />
            {connectors.length > 0 && <ConnectorSection connectors={connectors} />}
          </>
        )}
      </QueryState>
    </Drawer>
  );
}
