import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme';
import { Centered } from './centered';

export function Spinner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Centered>
      <ActivityIndicator
        aria-label={t('components.loading')}
        size="large"
        color={tones.green.ink}
      />
    </Centered>
  );
}
