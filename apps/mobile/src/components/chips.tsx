import type { Language } from '@urjapath/domain/languages';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChipProps {
  label: string;
  /** The label's language, where it differs from the interface's. */
  language?: Language;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  /** One of a radio group. */
  exclusive?: boolean;
  /** Leave out for a chip that only states a fact. */
  onPress?: () => void;
  icon?: IconName;
}

export function Chip({ label, language, selected, exclusive, onPress, icon }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'green' : 'text';
  const face = (
    <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text bold={selected} color={ink} language={language}>
        {label}
      </Text>
    </Row>
  );
  if (!onPress) return face;
  const toggleRole = exclusive ? 'radio' : 'checkbox';
  return (
    <Tappable
      role={selected === undefined ? 'button' : toggleRole}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      {face}
    </Tappable>
  );
}

/** Scrolls sideways to the edges of the screen, so its parent is expected to have the gutter. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.green.ink, backgroundColor: tones.green.wash },
  // There is no row gap: each 48 dp touch target already pads its 34 dp chip.
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
