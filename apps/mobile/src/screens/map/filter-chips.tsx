import { amenities, fuels, plugs, visitTags, type Mode } from '@urjapath/domain/stations';
import { mapPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chips';
import { amenityIcons } from '@/components/station/words';
import { useMapFilter } from '@/hooks/use-map-filter';
import { formatPower } from '@/i18n';

// The same chips serve the strip under the search pill and the filter sheet.

function toggled<Item>(list: Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
}

export function PlugChips() {
  const { t } = useTranslation();
  const { filter, change } = useMapFilter('electric');
  return plugs.map((plug) => (
    <Chip
      key={plug}
      label={t(`plugs.${plug}`)}
      selected={filter.plugs.includes(plug)}
      onPress={() => change({ plugs: toggled(filter.plugs, plug) })}
    />
  ));
}

export function PowerChips() {
  const { t } = useTranslation();
  const { filter, change } = useMapFilter('electric');
  return mapPolicy.powerSteps.map((kw) => (
    <Chip
      key={kw}
      label={t('map.filters.atLeast', { power: formatPower(kw) })}
      selected={filter.minPowerKw === kw}
      onPress={() => change({ minPowerKw: filter.minPowerKw === kw ? 0 : kw })}
    />
  ));
}

export function FuelChips() {
  const { t } = useTranslation();
  const { filter, change } = useMapFilter('fuel');
  return fuels.map((fuel) => (
    <Chip
      key={fuel}
      label={t(`fuels.${fuel}`)}
      selected={filter.fuels.includes(fuel)}
      onPress={() => change({ fuels: toggled(filter.fuels, fuel) })}
    />
  ));
}

export function AvailabilityChips({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const { filter, change } = useMapFilter(mode);
  return (['freeNow', 'openNow', 'bookable'] as const).map((name) => (
    <Chip
      key={name}
      label={t(`map.filters.${mode === 'fuel' && name === 'freeNow' ? 'inStock' : name}`)}
      selected={filter[name]}
      onPress={() => change({ [name]: !filter[name] })}
    />
  ));
}

/** Those that drivers can tag come first. */
const amenityOrder = [...new Set([...visitTags, ...amenities])];

export function AmenityChips({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const { filter, change } = useMapFilter(mode);
  return amenityOrder.map((amenity) => (
    <Chip
      key={amenity}
      icon={amenityIcons[amenity]}
      label={t(`amenities.${amenity}`)}
      selected={filter.amenities.includes(amenity)}
      onPress={() => change({ amenities: toggled(filter.amenities, amenity) })}
    />
  ));
}

export function SwapChip() {
  const { t } = useTranslation();
  const { filter, change } = useMapFilter('electric');
  return (
    <Chip
      label={t('search.supplies.swap')}
      selected={filter.swap}
      onPress={() => change({ swap: !filter.swap })}
    />
  );
}

/** One for each of the driver's vehicles that can use this mode's stations. */
export function VehicleChips({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const { vehicles, vehicleId, change } = useMapFilter(mode);
  return vehicles.map(({ id, label }) => (
    <Chip
      key={id}
      icon="car-outline"
      label={
        vehicles.length > 1 ? t('map.filters.fits', { vehicle: label }) : t('map.filters.fitsMine')
      }
      selected={id === vehicleId}
      onPress={() => change({ vehicleId: id === vehicleId ? null : id })}
    />
  ));
}
