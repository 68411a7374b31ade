import { useNavigation } from '@react-navigation/native';
import { deletionDates } from '@urjapath/domain/privacy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useProfile } from '@/hooks/use-profile';
import { formatFullDate } from '@/i18n';

/** Shows a pending deletion's date, so that a user who keeps using the app can cancel it in time. */
export function DeletionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestedAt = useProfile().data?.deletionRequestedAt;
  if (!requestedAt) return null;
  const date = formatFullDate(deletionDates(requestedAt).eraseAt);
  return (
    <Note tone="amber" icon="hourglass-outline" message={t('deletion.pending.title', { date })}>
      <Button
        kind="outline"
        small
        label={t('deletion.pending.review')}
        onPress={() => navigation.navigate('DeleteData')}
      />
    </Note>
  );
}
