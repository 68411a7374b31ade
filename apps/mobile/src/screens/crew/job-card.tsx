import { useNavigation } from '@react-navigation/native';
import { distanceKm, type Position } from '@urjapath/domain/geo';
import { orderStatusOf, type MobilityRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { formatQuantity, serviceIcons } from '@/components/mobility/format';
import { OrderStatusPill } from '@/components/order-status-pill';
import { Row, Stack } from '@/components/stack';
import { formatDateTime, formatDistance, joinFacts } from '@/i18n';

interface Props {
  job: MobilityRequest;
  /** When given, the distance from it to the job is shown. */
  crewPosition?: Position | null;
}

export function JobSummary({ job, crewPosition }: Props) {
  const { t } = useTranslation();
  const { help } = job;
  const plugs = help.type === 'charge' ? help.plugs.map((plug) => t(`plugs.${plug}`)) : [];
  const distance = crewPosition && formatDistance(distanceKm(crewPosition, job));
  return (
    <>
      <ItemRow
        icon={serviceIcons[help.type]}
        title={t(`purchase.kinds.mobility_${help.type}`)}
        detail={joinFacts([formatQuantity(help), ...plugs])}
      />
      <Stack gap="xs">
        <IconLine
          icon="location-outline"
          text={joinFacts([
            t(`crew.job.modes.${job.mode}`),
            distance && t('crew.job.distance', { distance }),
          ])}
        />
        <Row spread wrap>
          <IconLine icon="time-outline" text={formatDateTime(job.createdAt)} />
          <OrderStatusPill status={orderStatusOf(job)} />
        </Row>
      </Stack>
    </>
  );
}

export function JobCard(props: Props) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('CrewJob', { jobId: props.job.id })}>
      <JobSummary {...props} />
    </Card>
  );
}
