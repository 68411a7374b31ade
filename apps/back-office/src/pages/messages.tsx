import { officePolicy } from '@urjapath/domain/policy';
import type { ResultOf } from '@urjapath/domain/requests';
import { DAY } from '@urjapath/domain/time';
import { megaphoneOutline } from 'ionicons/icons';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/badge';
import { FilterChips } from '../components/controls';
import { Icon } from '../components/icon';
import { Page } from '../components/layout';
import { ItemText } from '../components/lists';
import { EmptyState, QueryState } from '../components/query-state';
import { ActionButton, CreateButton } from '../forms/action';
import { DateTimeField } from '../forms/date-time-field';
import { StationsField } from '../forms/stations-field';
import { LocalTextField } from '../forms/text-fields';
import { useRequestQuery } from '../hooks/requests';
import { useStaff } from '../hooks/staff';
import { formatDateTime, joinParts } from '../i18n/format';
import { getServerTime } from '../services/api';

function AudienceFields({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const hasChosenStations = useWatch({ name: 'stationIds' }) !== null;
  return (
    <>
      <FilterChips
        label={t('messages.audience')}
        options={[false, true]}
        value={hasChosenStations}
        getLabel={(option) => t(option ? 'messages.chosenStations' : 'common.allStations')}
        onChange={(option) =>
          option !== hasChosenStations && setValue('stationIds', option ? [] : null)
        }
      />
      {hasChosenStations && (
        <StationsField
          name="stationIds"
          operatorId={operatorId}
          maxCount={officePolicy.maxStationsPerAnnouncement}
          initialStations={[]}
        />
      )}
    </>
  );
}

function PostButton() {
  const { t } = useTranslation();
  const operatorId = useStaff().operator?.id;
  return (
    <CreateButton
      request="staff.announcement.post"
      isRoutine
      title={t('messages.create')}
      description={t(operatorId ? 'messages.operatorDescription' : 'messages.platformDescription')}
      submitLabel={t('messages.post')}
      successMessage={t('messages.posted')}
      defaultValues={{
        operatorId,
        message: { en: '' },
        stationIds: null,
        expiresAt: getServerTime() + DAY,
      }}
    >
      <LocalTextField
        name="message"
        isMultiline
        label={t('settings.message.label')}
        error={t('settings.message.error', { limit: officePolicy.maxMessageLength })}
      />
      {operatorId && <AudienceFields operatorId={operatorId} />}
      <DateTimeField
        name="expiresAt"
        label={t('messages.expiry')}
        error={t('messages.expiryError', { limit: officePolicy.maxAnnouncementDuration / DAY })}
      />
    </CreateButton>
  );
}

function AnnouncementItem({
  announcement,
}: {
  announcement: ResultOf<'staff.announcement.list'>[number];
}) {
  const { t } = useTranslation();
  const operatorId = useStaff().operator?.id;
  const { id: announcementId, message, stationIds, stationNames, expiresAt } = announcement;
  const fullAudience = t(operatorId ? 'common.allStations' : 'messages.everyDriver');
  return (
    <li className="flex flex-wrap items-center gap-3 p-4 sm:px-5">
      <Icon
        icon={megaphoneOutline}
        className="rounded-lg bg-amber-wash p-2 text-base text-amber-ink"
      />
      <div className="min-w-0 grow basis-56">
        <ItemText
          title={message.en}
          subtitle={stationIds ? joinParts(...stationNames) : fullAudience}
        />
      </div>
      <Badge tone="green">{t('messages.until', { time: formatDateTime(expiresAt) })}</Badge>
      <ActionButton
        request="staff.announcement.remove"
        isDestructive
        isRoutine
        title={t('messages.remove')}
        description={t('messages.removeDescription')}
        successMessage={t('common.removed')}
        defaultValues={{ operatorId, announcementId }}
      />
    </li>
  );
}

export default function MessagesPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const query = useRequestQuery('staff.announcement.list', { operatorId: operator?.id });
  return (
    <Page
      title={t('messages.title')}
      subtitle={
        operator
          ? t('messages.operatorSubtitle', { name: operator.name })
          : t('messages.platformSubtitle')
      }
      actions={<PostButton />}
    >
      <div className="card">
        <QueryState query={query}>
          {(announcements) =>
            announcements.length === 0 ? (
              <EmptyState icon={megaphoneOutline} message={t('messages.empty')} />
            ) : (
              <ul className="divide-y">
                {announcements.map((announcement) => (
                  <AnnouncementItem key={announcement.id} announcement={announcement} />
                ))}
              </ul>
            )
          }
        </QueryState>
      </div>
    </Page>
  );
}
