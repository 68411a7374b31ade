import { isWorking } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { useLocation } from '@/hooks/use-location';
import { useActiveJob } from '@/hooks/use-mobility';
import { DutySwitch } from './duty-switch';
import { JobCard } from './job-card';
import { LocationGate } from './location-gate';
import { useIsOnDuty, useJobOffers, useRecentJobs } from './use-crew';

export function CrewJobsScreen() {
  return (
    <LocationGate>
      <JobsPage />
    </LocationGate>
  );
}

function JobsPage() {
  const { t } = useTranslation();
  const { position } = useLocation();
  const activeJob = useActiveJob();
  const isOnDuty = useIsOnDuty();
  const offers = useJobOffers();
  const endedJobs = useRecentJobs().filter((job) => !isWorking(job));
  return (
    <Page title={t('crew.title')} stale={offers.stale} inset>
      {isOnDuty !== undefined && <DutySwitch isOnDuty={isOnDuty} />}
      {activeJob && (
        <>
          <SectionHeading icon="navigate-outline" title={t('crew.list.current')} />
          <JobCard job={activeJob} crewPosition={position} />
        </>
      )}
      {isOnDuty === false ? (
        <EmptyState drawing="route" title={t('crew.duty.offTitle')} message={t('crew.duty.off')} />
      ) : (
        <QueryView
          query={offers}
          skeletons={2}
          empty={{
            drawing: 'route',
            title: t('crew.list.noOffers'),
            message: t('crew.list.noOffersMessage'),
          }}
        >
          {(jobs) => (
            <>
              <SectionHeading icon="hourglass-outline" title={t('crew.list.offers')} />
              {jobs.map((job) => (
                <JobCard key={job.id} job={job} crewPosition={position} />
              ))}
            </>
          )}
        </QueryView>
      )}
      {endedJobs.length > 0 && <SectionHeading icon="time-outline" title={t('crew.list.recent')} />}
      {endedJobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </Page>
  );
}
