import { useNavigation } from '@react-navigation/native';
import { isOpenRequest, mobilityBill, type MobilityRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Centered } from '@/components/centered';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { formatQuantity } from '@/components/mobility/format';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { useMobilityRequest } from '@/hooks/use-mobility';
import { sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { CompletionPage } from './completion-page';
import { JobSummary } from './job-card';
import { JobDetails } from './job-details';
import { LocationGate } from './location-gate';
import { StepFooter } from './step-footer';

export function CrewJobScreen({ route: { params } }: ScreenProps<'CrewJob'>) {
  return (
    <LocationGate>
      <JobPage key={params.jobId} jobId={params.jobId} />
    </LocationGate>
  );
}

function JobPage({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMobilityRequest(jobId);
  const { data: job, stale } = query;
  const title = t('crew.job.title');

  if (job?.status === 'charging') return <CompletionPage job={job} stale={stale} />;
  if (job && isOpenRequest(job)) {
    return (
      <Page title={title} stale={stale} footer={<StepFooter job={job} />}>
        <JobDetails job={job} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      stale={stale}
      footer={
        !query.loading && (
          <Footer>
            <Button label={t('receipt.done')} onPress={navigation.goBack} />
          </Footer>
        )
      }
    >
      {/* The rules deny a job once it is neither on offer nor this crew member's. */}
      {query.error?.code === 'forbidden' ? (
        <EmptyState
          drawing="route"
          title={t('crew.job.unavailable')}
          message={t('crew.job.unavailableMessage')}
        />
      ) : (
        <QueryView query={query}>
          {(endedJob) => (
            <Centered>
              <JobOutcome job={endedJob} />
              <Card>
                <JobSummary job={endedJob} />
              </Card>
            </Centered>
          )}
        </QueryView>
      )}
    </Page>
  );
}

function JobOutcome({ job }: { job: MobilityRequest }) {
  const { t } = useTranslation();
  if (job.delivered !== null) {
    return (
      <Outcome
        tone="green"
        icon="checkmark"
        title={t('crew.job.outcomes.completed')}
        message={sentence('crew.complete.summary', {
          delivered: formatQuantity(job.help, job.delivered),
          billedPaise: mobilityBill(job, job.delivered).totalPaise,
        })}
      />
    );
  }
  const outcome = job.status === 'cancelled' ? 'cancelled' : 'failed';
  return <Outcome tone="grey" icon="close" title={t(`crew.job.outcomes.${outcome}`)} />;
}
