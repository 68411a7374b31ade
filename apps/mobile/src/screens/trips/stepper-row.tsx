import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemRow } from '@/components/item-row';
import { Row } from '@/components/stack';
import { Stepper } from '@/components/stepper';

export function StepperRow({
  hint,
  ...stepper
}: ComponentProps<typeof Stepper> & { hint: string }) {
  return (
    <Row wrap>
      <View style={styles.words}>
        <ItemRow title={stepper.label} detail={hint} />
      </View>
      <View style={styles.stepper}>
        <Stepper {...stepper} />
      </View>
    </Row>
  );
}

// On a narrow screen the stepper drops under its words, and takes the whole width.
const styles = StyleSheet.create({
  words: { flexBasis: 130, flexGrow: 100 },
  stepper: { flexBasis: 168, flexGrow: 1 },
});
