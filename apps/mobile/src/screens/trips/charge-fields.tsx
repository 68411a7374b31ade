import { tripPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { ItemRow } from '@/components/item-row';
import { Row } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { percentWords } from './words';

const NAMES = ['startPercent', 'minPercent', 'marginPercent'] as const;
const STEP = 5;

export type Levels = Record<(typeof NAMES)[number], number>;

export function ChargeFields({
  levels,
  onChange,
}: {
  levels: Levels;
  onChange: (levels: Levels) => void;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      {NAMES.map((name) => (
        <Row key={name} wrap>
          <View style={styles.words}>
            <ItemRow title={t(`trips.form.${name}`)} detail={t(`trips.form.${name}Hint`)} />
          </View>
          <View style={styles.stepper}>
            <Stepper
              label={t(`trips.form.${name}`)}
              value={levels[name]}
              min={tripPolicy[name].min}
              max={tripPolicy[name].max}
              step={STEP}
              format={percentWords}
              onChange={(percent) => onChange({ ...levels, [name]: percent })}
            />
          </View>
        </Row>
      ))}
    </Card>
  );
}

// On a narrow screen the stepper drops under its words, and takes the whole width.
const styles = StyleSheet.create({
  words: { flexBasis: 130, flexGrow: 100 },
  stepper: { flexBasis: 152, flexGrow: 1 },
});
