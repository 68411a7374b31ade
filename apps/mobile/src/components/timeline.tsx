import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';

const marks = {
  done: { name: 'checkmark-circle', color: 'green' },
  current: { name: 'radio-button-on', color: 'blue' },
  ahead: { name: 'ellipse-outline', color: 'quiet' },
  failed: { name: 'close-circle', color: 'red' },
} as const;

export interface TimelineStep {
  title: string;
  detail?: string;
  state: keyof typeof marks;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon {...marks[state]} />
              {!last && <View style={[styles.line, state === 'done' && styles.travelled]} />}
            </View>
            <Stack gap="none" grow style={!last && styles.spaced}>
              <Text bold={state !== 'ahead'} color={state === 'ahead' ? 'quiet' : 'heading'}>
                {title}
              </Text>
              {!!detail && (
                <Text variant="note" color="quiet">
                  {detail}
                </Text>
              )}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  travelled: { backgroundColor: colors.brand },
  spaced: { paddingBottom: space.lg },
}));
