import {
  freeSupportVehicle,
  listQuotes,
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
  const [selectedHubId, selectHub] = useState<string>();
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
  const { quotes = [], refusal = null } =
    vehicle && candidates ? listQuotes(candidates, vehicle, order, now) : {};
  const quote =
    quotes.find(({ hub }) => hub.id === selectedHubId) ??
    quotes.find(({ hub, terms }) => freeSupportVehicle(hub, terms.help)) ??
    quotes[0];
  const unitPaise = quote?.terms.unitPaise;
  return {
    sites,
    vehicles,
    order,
    serviceFields: { services, service, energyWh, maxWh, unitPaise, selectService, selectEnergy },
    hubChoice: { quotes, selectedHubId: quote?.hub.id, selectHub },
    refusal,
    quote: quote ? { hub: quote.station, bill: mobilityBill(quote.terms) } : null,
  };
}

export type HubChoiceProps = ReturnType<typeof useMobilityQuote>['hubChoice'];
export type ServiceFieldsProps = ReturnType<typeof useMobilityQuote>['serviceFields'];
