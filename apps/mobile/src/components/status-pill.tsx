import { View } from 'react-native';
import type { Tone } from '@urjapath/tokens';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { PulseDot } from './pulse-dot';
import { Row } from './stack';
import { Text } from './text';

interface Props {
  tone: Tone;
  label: string;
  dot?: boolean;
  /** A pulsing dot, for something that is happening now. */
  live?: boolean;
  icon?: IconName;
}

export function StatusPill({ tone, label, dot, live = false, icon }: Props) {
  const styles = useStyles();
  const { colors, tones, washed } = useTheme();
  return (
    <View style={styles.holder}>
      <Row style={[styles.pill, { backgroundColor: washed ? colors.card : tones[tone].wash }]}>
        {(dot || live) && <PulseDot tone={tone} live={live} />}
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="note" bold color={tone}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  // The holder lets the pill hug its words in a column and still centre in a row.
  holder: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
}));
