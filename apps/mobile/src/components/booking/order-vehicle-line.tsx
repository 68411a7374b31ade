import type { Purchase } from '@urjapath/domain/purchases';
import { IconLine } from '@/components/icon-line';
import { vehicleName } from '@/components/vehicle-words';
import { useOrderVehicle } from '@/hooks/use-booking';

export function OrderVehicleLine({ purchase }: { purchase: Purchase }) {
  const vehicle = useOrderVehicle(purchase);
  return vehicle && <IconLine icon="car-outline" text={vehicleName(vehicle)} />;
}
