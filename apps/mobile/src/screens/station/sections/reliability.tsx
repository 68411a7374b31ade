import { useTranslation } from 'react-i18next';
import { FactRows } from '@/components/fact-rows';
import { Section } from '@/components/station/section';
import { formatAge } from '@/i18n';
import type { SectionProps } from './props';

export function Reliability({ station, choices, now }: SectionProps) {
  const { t } = useTranslation();
  const { reliabilityScore: score, lastChargeAt } = station;
  if (choices.length === 0) return null;
  return (
    <Section
      icon="shield-checkmark-outline"
      title={t('station.reliability.title')}
      footnote={t(score === null ? 'station.reliability.tooNew' : 'station.reliability.basis')}
    >
      <FactRows
        facts={[
          {
            label: t('station.reliability.score'),
            value: score === null ? null : t('station.reliability.outOf', { score }),
          },
          {
            label: t('station.reliability.lastCharge'),
            value:
              lastChargeAt === null
                ? t('station.reliability.noCharge')
                : formatAge(lastChargeAt, now),
          },
        ]}
      />
    </Section>
  );
}
