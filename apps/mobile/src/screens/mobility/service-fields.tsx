import { mobilityPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { FieldFrame } from '@/components/field-frame';
import { serviceIcons } from '@/components/mobility/format';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { formatEnergy, sentence } from '@/i18n';
import type { ServiceFieldsProps } from './use-mobility-quote';

const ENERGY_STEP_WH = 1000;

export function ServiceFields(props: ServiceFieldsProps) {
  const { t } = useTranslation();
  const { services, service, energyWh, maxWh, unitPaise, selectService, selectEnergy } = props;
  if (!service) return null;
  const unitPrice = unitPaise
    ? sentence(`mobility.order.unitPrices.${service}`, { unitPaise })
    : undefined;
  return (
    <>
      <SectionHeading icon="flash-outline" title={t('mobility.order.service')} />
      <Stack gap="sm" role="radiogroup" aria-label={t('mobility.order.service')}>
        {services.map((type) => (
          <ChoiceRow
            key={type}
            icon={serviceIcons[type]}
            title={t(`mobility.order.services.${type}`)}
            detail={type === service ? unitPrice : undefined}
            selected={type === service}
            onPress={() => selectService(type)}
          />
        ))}
      </Stack>
      {service === 'charge' && (
        <FieldFrame label={t('mobility.order.target')} hint={t('mobility.order.targetHint')}>
          <Stepper
            label={t('mobility.order.target')}
            value={energyWh}
            min={mobilityPolicy.minWh}
            max={maxWh}
            step={ENERGY_STEP_WH}
            format={formatEnergy}
            onChange={selectEnergy}
          />
        </FieldFrame>
      )}
    </>
  );
}
