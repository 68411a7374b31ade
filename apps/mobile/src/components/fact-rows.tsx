import { StyleSheet } from 'react-native';
import type { Ink } from '@/theme/ink';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface Fact {
  label: string;
  /** A quiet second line under the label. */
  detail?: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  color?: Ink;
}

/** Labels left, values right. */
export function FactRows({ facts }: { facts: Fact[] }) {
  return (
    <Stack gap="sm" role="list">
      {facts
        .filter(({ value }) => value)
        .map(({ label, detail, value, color }, index) => (
          <Row key={index} role="listitem" gap="lg" top spread>
            <Stack gap="none" style={styles.label}>
              <Text>{label}</Text>
              {!!detail && (
                <Text variant="note" color="quiet">
                  {detail}
                </Text>
              )}
            </Stack>
            <Text bold selectable color={color} style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '62%' },
  value: { flex: 1, textAlign: 'right' },
});
