import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '@urjapath/tokens';
import { makeStyles } from '@/theme';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

/** A longer value would wrap at title size. */
const MAX_TITLE_LENGTH = 9;
/** It grows with the text size, so that large text on a narrow screen gets one tile a row. */
const MIN_TILE_WIDTH = 120;

interface Props {
  label: string;
  value: string;
  unit?: string;
  icon?: IconName;
  tone?: Tone;
}

export function FigureTile({ label, value, unit, icon, tone = 'green' }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, 2);
  return (
    <Card style={[styles.tile, { minWidth }]}>
      <Stack gap="xs" role="group" aria-label={label} style={styles.content}>
        <Row gap="xs">
          {icon && <Icon name={icon} size={16} color={tone} />}
          <Text variant="note" bold color="quiet">
            {label}
          </Text>
        </Row>
        <Text variant={value.length > MAX_TITLE_LENGTH ? 'section' : 'title'}>
          {value}
          {!!unit && <Text color="quiet"> {unit}</Text>}
        </Text>
      </Stack>
    </Card>
  );
}

/** Lays figure tiles out in pairs. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = makeStyles(({ space }) => ({
  tile: { flexGrow: 1, flexBasis: '40%' },
  // Neighbouring values line up even if only one of their labels wraps.
  content: { flexGrow: 1, justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
}));
