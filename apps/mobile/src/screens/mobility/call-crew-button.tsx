import { formatPhone } from '@urjapath/domain/input';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/call-button';
import { useRequest } from '@/hooks/use-request';

/** Renders nothing without the crew member's number. The screen still offers the helpline. */
export function CallCrewButton({ purchaseId, crewId }: { purchaseId: string; crewId: string }) {
  const { t } = useTranslation();
  const phone = useRequest('mobility.crewPhone', { purchaseId, crewId }).data?.phone;
  if (!phone) return null;
  return <CallButton number={formatPhone(phone)} label={t('mobility.tracking.callCrew')} />;
}
