import type { EnergyKind, FleetLimits, FleetMember } from '@urjapath/domain/fleets';
import { formatPhone } from '@urjapath/domain/input';
import { formatRupees } from '@urjapath/domain/money';
import { HOUR, IST_OFFSET } from '@urjapath/domain/time';
import { formatTime, i18n, joinFacts } from '@/i18n';
import type { Members } from './use-fleet';

export const amountLimits = ['orderPaise', 'dayPaise', 'monthPaise'] as const;

/** Empty while the member is still loading. */
export function formatMemberName(member: FleetMember | undefined): string {
  if (!member) return '';
  return member.name || formatPhone(member.phone) || i18n.t('fleets.members.former');
}

export function formatHour(hour: number): string {
  return formatTime(hour * HOUR - IST_OFFSET);
}

export function formatEnergyKind(kind: EnergyKind): string {
  if (kind === 'charging') return i18n.t('purchase.statuses.charging');
  return i18n.t(kind === 'swap' ? 'purchase.kinds.swap' : `fuels.${kind}`);
}

export function formatLimits(limits: FleetLimits): string {
  const { energyKinds, hours } = limits;
  const amounts = amountLimits.map((field) => {
    const amountPaise = limits[field];
    return (
      amountPaise !== undefined &&
      `${i18n.t(`fleets.limits.${field}`)} ${formatRupees(amountPaise)}`
    );
  });
  const summary = joinFacts([
    ...amounts,
    energyKinds?.map(formatEnergyKind).join(', '),
    hours && i18n.t('format.range', { from: formatHour(hours.from), to: formatHour(hours.to) }),
  ]);
  return summary || i18n.t('fleets.limits.none');
}

/** Who may drive a vehicle whose driver is `memberId`. */
export function formatAssignment(memberId: string | null, members: Members): string {
  if (!memberId) return i18n.t('fleets.vehicles.allDrivers');
  const member = members.findMember(memberId);
  return member?.status === 'former'
    ? i18n.t('fleets.vehicles.noDriver')
    : formatMemberName(member);
}
