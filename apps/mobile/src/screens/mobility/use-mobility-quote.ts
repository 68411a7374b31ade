import { Refusal } from '@urjapath/domain/errors';
import {
  firstQuote,
  mobilityBill,
  mostEnergyWh,
  type Help,
  type MobilityOrder,
} from '@urjapath/domain/mobility';
import { mobilityPolicy } from '@urjapath/domain/policy';
import { fitOf, type Vehicle } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useNow } from '@/hooks/use-now';
import { useRequest } from '@/hooks/use-request';
import { useVehicles } from '@/hooks/use-vehicles';
import type { StackParams } from '@/types/navigation';

type Service = Help['type'];

function listServices(vehicle: Vehicle): Service[] {
  const { plugs, packType } = fitOf(vehicle);
  const services: Service[] = [];
  if (plugs.length > 0) services.push('charge');
  if (packType) services.push('swap');
  return services;
}

/** The driver's selections, priced with the function that the server charges by. */
export function useMobilityQuote(params: StackParams['MobilityOrder']) {
  const now = useNow();
  const sites = useRequest('mobility.hubs', { near: params.near });
  const vehicles = useVehicles((vehicle) => listServices(vehicle).length > 0);
  const [selectedService, selectService] = useState<Service>();
  const [selectedWh, selectEnergy] = useState<number>(mobilityPolicy.defaultWh);

  const vehicle = vehicles.chosen;
  const services = vehicle ? listServices(vehicle) : [];
  const service = services.find((type) => type === selectedService) ?? services[0];
  const maxWh = vehicle ? mostEnergyWh(vehicle) : mobilityPolicy.maxWh;
  const energyWh = Math.min(selectedWh, maxWh);
  const order: MobilityOrder = {
    wanted: service === 'swap' ? { type: 'swap' } : { type: 'charge', energyWh },
    pin: params.mode === 'on_call' ? params.near : null,
  };

  const candidates = sites.data?.filter(
    ({ hub }) => params.mode === 'on_call' || hub.id === params.hubId,
  );
  const result = vehicle && candidates && firstQuote(candidates, vehicle, order, now);
  const isRefused = result instanceof Refusal;
  return {
    sites,
    vehicles,
    order,
    serviceFields: { services, service, energyWh, maxWh, selectService, selectEnergy },
    refusal: isRefused ? result : null,
    quote:
      result && !isRefused ? { hub: result.site.station, bill: mobilityBill(result.terms) } : null,
  };
}

export type ServiceFieldsProps = ReturnType<typeof useMobilityQuote>['serviceFields'];
