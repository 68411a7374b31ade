import type { Hub, HubPrices } from '@urjapath/domain/hubs';
import { formatRupees } from '@urjapath/domain/money';
import { packTypes } from '@urjapath/domain/vehicles';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '../../components/badge';
import { LinkButton } from '../../components/button';
import { Section } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { QueryState } from '../../components/query-state';
import { EditButton } from '../../forms/action';
import { Checkbox } from '../../forms/choice-fields';
import { RupeesField } from '../../forms/text-fields';
import { useRequestQuery } from '../../hooks/requests';
import { formatDateTime, formatPackType } from '../../i18n/format';
import { getOrderLink } from '../links';
import { SharedVehicleSection } from './shared-vehicle-section';
import { SupportVehicleSection } from './support-vehicle-section';

function PackPriceFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<{ prices: HubPrices }, 'prices.packs'>({
    name: 'prices.packs',
  });
  return packTypes.map((packType) => {
    const index = fields.findIndex((field) => field.packType === packType);
    const name = formatPackType(packType);
    return (
      <div key={packType}>
        <Checkbox
          label={t('hubs.sellsPack', { name })}
          isChecked={index >= 0}
          onChange={(isSold) => (isSold ? append({ packType, pricePaise: 0 }) : remove(index))}
        />
        {index >= 0 && (
          <RupeesField
            name={`prices.packs.${index}.pricePaise`}
            label={t('hubs.packPrice', { name })}
          />
        )}
      </div>
    );
  });
}

function PriceSection({ hub: { id: hubId, prices } }: { hub: Hub }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('hubs.prices')}
      actions={
        <EditButton
          request="staff.hub.setPrices"
          title={t('hubs.editPrices')}
          defaultValues={{ hubId, prices }}
        >
          <RupeesField name="prices.callOutPaise" label={t('hubs.callOutFee')} />
          <RupeesField
            name="prices.perKwhPaise"
            isNullable
            label={t('hubs.kwhPrice')}
            hint={t('stations.priceHint')}
            error={t('hubs.kwhPriceError')}
          />
          <PackPriceFields />
        </EditButton>
      }
    >
      <PropertyList>
        <Property label={t('hubs.callOut')}>{formatRupees(prices.callOutPaise)}</Property>
        <Property label={t('hubs.perKwh')}>
          {prices.perKwhPaise === null ? t('stations.notSold') : formatRupees(prices.perKwhPaise)}
        </Property>
        {prices.packs.map(({ packType, pricePaise }) => (
          <Property key={packType} label={formatPackType(packType)}>
            {formatRupees(pricePaise)}
          </Property>
        ))}
      </PropertyList>
    </Section>
  );
}

export function HubSections({ hubId }: { hubId: string }) {
  const { t } = useTranslation();
  const hubQuery = useRequestQuery('staff.hub.get', { hubId });
  const jobsQuery = useRequestQuery('staff.job.list', { hubId });
  const ridesQuery = useRequestQuery('staff.ride.list', { hubId });
  return (
    <>
      <QueryState query={hubQuery}>
        {(hub) => (
          <>
            <PriceSection hub={hub} />
            <SupportVehicleSection hub={hub} />
            <SharedVehicleSection hub={hub} />
          </>
        )}
      </QueryState>
      <Section title={t('hubs.jobs')}>
        <QueryState query={jobsQuery}>
          {(jobs) => (
            <List emptyMessage={t('hubs.noJobs')}>
              {jobs.map((job) => (
                <ListItem
                  key={job.id}
                  title={job.vehicle.plate}
                  subtitle={formatDateTime(job.createdAt)}
                >
                  <OrderStatusBadge status={job.status} />
                  <LinkButton variant="text" to={getOrderLink(job.id)}>
                    {t('orders.open')}
                  </LinkButton>
                </ListItem>
              ))}
            </List>
          )}
        </QueryState>
      </Section>
      <Section title={t('hubs.rides')}>
        <QueryState query={ridesQuery}>
          {(rides) => (
            <List emptyMessage={t('hubs.noRides')}>
              {rides.map((ride) => (
                <ListItem
                  key={ride.id}
                  title={ride.vehicle.code}
                  subtitle={formatDateTime(ride.createdAt)}
                >
                  <LinkButton variant="text" to={getOrderLink(ride.id)}>
                    {t('orders.open')}
                  </LinkButton>
                </ListItem>
              ))}
            </List>
          )}
        </QueryState>
      </Section>
    </>
  );
}
