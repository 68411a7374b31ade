import { tripPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import type { Tank, TripSettings } from '@urjapath/domain/trips';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { SwitchRow } from '@/components/switch-row';
import { minutesWords, percentWords } from '@/components/trips/words';
import { formatDistance } from '@/i18n';
import { StepperRow } from './stepper-row';

const LEVEL_NAMES = ['startPercent', 'minPercent', 'endPercent', 'marginPercent'] as const;
const PERCENT_STEP = 5;
const TANK_FIELDS = [
  { name: 'rangeKm', step: 25 },
  { name: 'kmPerUnit', step: 1 },
  { name: 'petrolKm', step: 50 },
] as const;

export type Preferences = Pick<
  TripSettings,
  (typeof LEVEL_NAMES)[number] | 'breakHours' | 'prefersAmenities'
>;

interface Props {
  preferences: Preferences;
  onChange: (preferences: Preferences) => void;
}

export function LevelFields({ mode, preferences, onChange }: Props & { mode: Mode }) {
  const { t } = useTranslation();
  return (
    <Card>
      {LEVEL_NAMES.map((name) => (
        <StepperRow
          key={name}
          label={t(`trips.modes.${mode}.${name}`)}
          hint={t(`trips.form.${name}Hint`)}
          value={preferences[name] ?? preferences.minPercent}
          min={Math.ceil(tripPolicy[name].min / PERCENT_STEP) * PERCENT_STEP}
          max={tripPolicy[name].max}
          step={PERCENT_STEP}
          format={percentWords}
          onChange={(percent) => onChange({ ...preferences, [name]: percent })}
        />
      ))}
    </Card>
  );
}

export function ComfortFields({ preferences, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <StepperRow
        label={t('trips.form.breaks')}
        hint={t('trips.form.breaksHint', { duration: minutesWords(tripPolicy.breakMinutes) })}
        value={preferences.breakHours ?? 0}
        min={0}
        max={tripPolicy.breakHours.max}
        format={(hours) => (hours > 0 ? minutesWords(hours * 60) : t('trips.form.noLimit'))}
        onChange={(hours) => onChange({ ...preferences, breakHours: hours > 0 ? hours : null })}
      />
      <SwitchRow
        title={t('trips.form.amenities')}
        value={preferences.prefersAmenities}
        onChange={(prefersAmenities) => onChange({ ...preferences, prefersAmenities })}
      />
    </Card>
  );
}

interface TankProps {
  vehicle: Vehicle;
  tank: Tank;
  onChange: (tank: Tank) => void;
}

export function TankFields({ vehicle: { kind }, tank, onChange }: TankProps) {
  const { t } = useTranslation();
  const formatKm = (km: number) => (km > 0 ? formatDistance(km) : t('trips.form.none'));
  return (
    <Card>
      {TANK_FIELDS.filter(({ name }) => name !== 'petrolKm' || kind === 'cng').map(
        ({ name, step }) => (
          <StepperRow
            key={name}
            {...tripPolicy.tank[name]}
            label={t(`trips.tank.${name}`)}
            hint={t(`trips.tank.${name}Hint`)}
            value={tank[name]}
            step={step}
            format={name === 'kmPerUnit' ? String : formatKm}
            onChange={(value) => onChange({ ...tank, [name]: value })}
          />
        ),
      )}
    </Card>
  );
}
