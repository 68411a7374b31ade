import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-online';
import { makeStyles } from '@/theme';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

/** Shows while the phone is offline, or while `stale` says that a saved copy is on screen. */
export function StaleBanner({ stale }: { stale?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  if (online && !stale) return null;
  const offline = stale ? 'offlineStale' : 'offline';
  return (
    <Row role="status" style={styles.banner}>
      <Icon name={online ? 'time-outline' : 'cloud-offline-outline'} size={16} color="amber" />
      <Text variant="note" bold color="amber">
        {t(`components.banner.${online ? 'stale' : offline}`)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ tones, radius, space }) => ({
  banner: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: tones.amber.wash,
  },
}));
