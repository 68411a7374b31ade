import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityBar } from '@/components/activity-bar';
import { vehicleName } from '@/components/vehicle-words';
import { useActiveJob } from '@/hooks/use-mobility';

export function CrewJobBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useActiveJob();
  if (!job) return null;
  return (
    <ActivityBar
      title={t('crew.list.current')}
      detail={vehicleName(job.vehicle)}
      onPress={() => navigation.navigate('CrewJob', { jobId: job.id })}
    />
  );
}
