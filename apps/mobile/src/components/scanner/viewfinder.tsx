import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RoundControl } from '@/components/round-control';
import { Spinner } from '@/components/spinner';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { makeStyles, useTheme } from '@/theme';

const FRAME = 240;
const CORNERS =
  'M3 48V23A20 20 0 0 1 23 3h25M192 3h25a20 20 0 0 1 20 20v25M237 192v25a20 20 0 0 1-20 20h-25M48 237H23a20 20 0 0 1-20-20v-25';
const qrOnly: BarcodeSettings = { barcodeTypes: ['qr'] };

interface Props {
  hint: string;
  allowed: boolean;
  working: boolean;
  onCode: (code: string) => void;
  onBroken: () => void;
}

export function Viewfinder({ hint, allowed, working, onCode, onBroken }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // Only one camera preview can run, and it should not while another screen covers it.
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);
  return (
    <Stack center grow style={styles.stage}>
      {allowed && focused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={qrOnly}
          onBarcodeScanned={({ data }) => onCode(data.trim())}
          onMountError={onBroken}
        />
      )}
      <View style={[styles.frame, working && styles.dimmed]}>
        <Svg aria-hidden width={FRAME} height={FRAME} style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.brand}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
        {working && <Spinner />}
      </View>
      <View style={[styles.hint, styles.dimmed]}>
        <Text center color="white" aria-live="polite">
          {working ? t('scanner.checking') : hint}
        </Text>
      </View>
      <View style={styles.torch}>
        <RoundControl
          solid
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space, compact }) => ({
  stage: { padding: space.lg, overflow: 'hidden' },
  frame: { width: FRAME, height: FRAME, borderRadius: 22 },
  dimmed: { backgroundColor: colors.scrim },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.card },
  torch: compact ? { position: 'absolute', top: space.xs, right: space.md } : {},
}));
