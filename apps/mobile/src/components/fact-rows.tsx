import { StyleSheet, View } from 'react-native';
import { space } from '@urjapath/tokens';
import type { Ink } from '@/theme/ink';
import { Stack } from './stack';
import { Text } from './text';

export interface Fact {
  label: string;
  /** A quiet second line under the label. */
  detail?: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  color?: Ink;
}

/** An amount stays beside its label. Any other value moves under it if both do not fit a line. */
function FactRow({ label, detail, value, color }: Fact) {
  const isAmount = /^−?₹\S+$/.test(value ?? '');
  return (
    <View role="listitem" style={[styles.row, !isAmount && styles.wrapping]}>
      <Stack gap="none" style={styles.label}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="note" color="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      <Text bold selectable color={color} style={[styles.value, isAmount && styles.amount]}>
        {value}
      </Text>
    </View>
  );
}

/** Labels left, values right. */
export function FactRows({ facts }: { facts: Fact[] }) {
  return (
    <Stack gap="sm" role="list">
      {facts
        .filter(({ value }) => value)
        .map((fact, index) => (
          <FactRow key={index} {...fact} />
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', columnGap: space.lg },
  wrapping: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, textAlign: 'right' },
  amount: { flexShrink: 0 },
});
