import { useNavigation } from '@react-navigation/native';
import type { Station } from '@urjapath/domain/stations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StationDrawing } from '@/components/drawings/station-drawing';
import { RoundControl } from '@/components/round-control';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { makeStyles, useTheme } from '@/theme';
import { FavouriteControl } from './favourite-control';

const BAR_HEIGHT = 60;

interface Props {
  station: Station;
  footer: ReactNode;
  children: ReactNode;
}

/** A picture under floating controls, overlapped by the panel that holds the sections. */
export function StationFrame({ station, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { compact, space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const picture = compact ? 100 : 140;

  return (
    <View style={styles.page}>
      <Row
        style={[
          styles.bar,
          { paddingTop: top, minHeight: top + BAR_HEIGHT },
          scrolled && styles.backed,
        ]}
      >
        <RoundControl
          solid
          icon="chevron-back"
          label={t('components.back')}
          onPress={navigation.goBack}
        />
        <Text aria-hidden variant="lead" bold center grow numberOfLines={1}>
          {scrolled && station.name}
        </Text>
        <FavouriteControl station={station} />
      </Row>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > picture - BAR_HEIGHT - space.lg)
        }
      >
        <View style={[styles.picture, { paddingTop: top }]}>
          <StationDrawing kind={station.kind} height={picture} />
        </View>
        <Stack gap={compact ? 'lg' : 'xl'} style={styles.panel}>
          {children}
        </Stack>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1, paddingHorizontal: space.md },
  backed: { backgroundColor: colors.page, borderBottomWidth: 1, borderColor: colors.hairline },
  picture: { backgroundColor: tones.green.wash },
  panel: {
    marginTop: -space.lg,
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page,
  },
}));
