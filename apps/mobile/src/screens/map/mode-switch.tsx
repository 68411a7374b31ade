import { modes } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useSetting } from '@/hooks/use-setting';
import { makeStyles } from '@/theme';

const icons = { electric: 'flash', fuel: 'water' } as const;

/** As slim as the chips beside it, inside touch areas of full height. */
export function ModeSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [current, setMode] = useSetting('mode');
  return (
    <Row gap="none" role="radiogroup" aria-label={t('map.mode')} style={styles.group}>
      <View style={styles.track} />
      {modes.map((mode) => {
        const selected = mode === current;
        return (
          <Tappable key={mode} role="radio" aria-checked={selected} onPress={() => setMode(mode)}>
            <Row gap="xs" style={[styles.face, selected && styles.selected]}>
              <Icon name={icons[mode]} size={14} color={selected ? 'onBrand' : 'text'} />
              <Text bold color={selected ? 'onBrand' : 'text'}>
                {t(`modes.${mode}`)}
              </Text>
            </Row>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { paddingHorizontal: space.xs },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  face: { minHeight: 30, paddingHorizontal: 10, borderRadius: radius.pill },
  selected: { backgroundColor: colors.brand },
}));
