import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';

export function BookingCode({ code, center }: { code: string; center?: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" center={center}>
      <Text variant="note" bold color="green">
        {t('booking.code')}
      </Text>
      <Text testID="booking-code" variant="hero" selectable style={styles.code}>
        {code}
      </Text>
    </Stack>
  );
}

// The code is in Latin letters in every language, so it may be spaced.
const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
