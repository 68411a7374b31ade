import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useLocation } from '@/hooks/use-location';

export function LocationRequest() {
  const { t } = useTranslation();
  const { permission, locate } = useLocation();
  const refused = permission === 'denied' || permission === 'blocked';
  return (
    <Stack gap="sm" aria-live="polite">
      {permission === 'granted' ? (
        <Note tone="green" message={t('onboarding.locationOn')} />
      ) : (
        <>
          <Button
            kind="outline"
            icon="locate-outline"
            label={t(
              permission === 'blocked' ? 'onboarding.locationSettings' : 'onboarding.allowLocation',
            )}
            onPress={() => void locate()}
          />
          <Text variant="note" color="quiet" center>
            {t(refused ? 'onboarding.locationOff' : 'onboarding.locationWhy')}
          </Text>
        </>
      )}
    </Stack>
  );
}
