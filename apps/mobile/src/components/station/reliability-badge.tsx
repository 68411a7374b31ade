import { reliabilityGrade } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/status-pill';

export const gradeTones = { good: 'green', fair: 'amber', poor: 'red' } as const;

export function ReliabilityBadge({ score }: { score: number | null }) {
  const { t } = useTranslation();
  if (score === null) {
    return <StatusPill tone="grey" icon="shield-outline" label={t('station.reliability.none')} />;
  }
  const grade = reliabilityGrade(score);
  return (
    <StatusPill
      tone={gradeTones[grade]}
      icon="shield-checkmark"
      label={t(`station.reliability.${grade}`, { score })}
    />
  );
}
