import type { Position } from '@urjapath/domain/geo';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/button';
import { useDirections } from '@/hooks/use-directions';

interface Props extends Pick<ButtonProps, 'kind' | 'small' | 'grow'> {
  to: Position & { name: string };
}

/** Opens the phone's maps app. */
export function NavigateButton({ to, ...look }: Props) {
  const { t } = useTranslation();
  const navigate = useDirections();
  return (
    <Button icon="navigate" label={t('station.navigate')} onPress={() => navigate(to)} {...look} />
  );
}
