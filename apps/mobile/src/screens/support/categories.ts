import { ticketCategories, type TicketCategory } from '@urjapath/domain/support';
import type { IconName } from '@/components/icon';
import { useFlags } from '@/hooks/use-flags';

export const categoryIcons: Record<TicketCategory, IconName> = {
  charging: 'flash-outline',
  payment: 'card-outline',
  booking: 'calendar-outline',
  mobility: 'bus-outline',
  shop: 'cube-outline',
  account: 'person-outline',
  other: 'chatbubble-ellipses-outline',
};

/** The categories to offer. One whose services are off shows only when an order has chosen it. */
export function useCategories(chosen: TicketCategory): TicketCategory[] {
  const { isOn } = useFlags();
  const offered: Partial<Record<TicketCategory, boolean>> = {
    mobility: isOn('crew') || isOn('sharedMobility'),
    shop: isOn('marketplace') || isOn('batteryCare'),
  };
  return ticketCategories.filter((category) => category === chosen || (offered[category] ?? true));
}
