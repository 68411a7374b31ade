import {
  coversStation,
  listActiveAnnouncements,
  type Announcement,
} from '@urjapath/domain/announcements';
import type { Operator } from '@urjapath/domain/flags';
import { textIn } from '@urjapath/domain/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useFlags } from '@/hooks/use-flags';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/theme';
import { Button } from './button';
import { Note } from './note';

/** Of the window. A longer message scrolls, so that it cannot cover a small phone's map. */
const MAX_HEIGHT_RATIO = 0.3;

interface AnnouncementNoteProps {
  title: string;
  announcement: Announcement;
  children?: ReactNode;
}

function AnnouncementNote({ title, announcement, children }: AnnouncementNoteProps) {
  const [language] = useLanguage();
  return (
    <Note
      tone="amber"
      icon="megaphone-outline"
      title={title}
      message={textIn(language, announcement.message)}
    >
      {children}
    </Note>
  );
}

/** The platform's announcements, and those of the operator that cover this station. */
export function StationAnnouncements({
  station,
  operator,
}: {
  station: { id: string };
  operator: Operator | null;
}) {
  const { t } = useTranslation();
  const { settings } = useFlags();
  const now = useNow();
  const sources = [
    { owner: settings, title: t('station.platformMessage') },
    { owner: operator, title: t('station.messageFrom', { operator: operator?.name }) },
  ];
  return sources.flatMap(({ owner, title }) =>
    listActiveAnnouncements(owner, now)
      .filter((announcement) => coversStation(announcement, station.id))
      .map((announcement) => (
        <AnnouncementNote key={announcement.id} title={title} announcement={announcement} />
      )),
  );
}

/** The platform's newest announcement that has not been closed since the app started. */
export function PlatformAnnouncement() {
  const { t } = useTranslation();
  const { settings } = useFlags();
  const now = useNow();
  const { radius } = useTheme();
  const { height } = useWindowDimensions();
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const announcement = listActiveAnnouncements(settings, now).find(
    ({ id }) => !closedIds.includes(id),
  );
  if (!announcement) return null;
  return (
    <ScrollView
      persistentScrollbar
      style={{ flexGrow: 0, borderRadius: radius.control, maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      <AnnouncementNote title={t('station.platformMessage')} announcement={announcement}>
        <Button
          kind="outline"
          small
          label={t('components.close')}
          onPress={() => setClosedIds([...closedIds, announcement.id])}
        />
      </AnnouncementNote>
    </ScrollView>
  );
}
