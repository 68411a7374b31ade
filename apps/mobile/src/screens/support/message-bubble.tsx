import type { TicketMessage } from '@urjapath/domain/support';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { StoredPhotos } from '@/components/photos/stored-photos';
import { Text } from '@/components/text';
import { formatDateTime, joinFacts } from '@/i18n';
import { makeStyles } from '@/theme';

export function MessageBubble({
  message: { from, text, photoIds, at },
}: {
  message: TicketMessage;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card flat tone={from === 'driver' ? 'green' : 'grey'} style={[styles.bubble, styles[from]]}>
      <Text variant="note" color="quiet">
        {joinFacts([t(`support.from.${from}`), formatDateTime(at)])}
      </Text>
      <Text selectable color="heading">
        {text}
      </Text>
      <StoredPhotos photoIds={photoIds} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bubble: { maxWidth: '88%', gap: space.sm, padding: space.md },
  driver: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  support: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
}));
