import type { Purchase } from '@urjapath/domain/purchases';
import { visitTags, type VisitTag } from '@urjapath/domain/stations';
import { canTagVisit } from '@urjapath/domain/waiting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chips';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-user';
import { describeFailure } from '@/i18n';
import { useVisitTags } from './use-visit-tags';
import { amenityIcons } from './words';

interface FormProps {
  purchaseId: string;
  stationId: string;
  userId: string;
}

function TagForm({ purchaseId, stationId, userId }: FormProps) {
  const { t } = useTranslation();
  const storedTags = useVisitTags(userId, stationId);
  const action = useAction('station.tag');
  const [draft, setDraft] = useState<VisitTag[] | null>(null);
  const [sentDraft, setSentDraft] = useState<VisitTag[] | null>(null);
  const tags = draft ?? storedTags;

  function toggleTag(tag: VisitTag) {
    setDraft(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
  }

  async function sendTags() {
    const outcome = await action.run({ purchaseId, tags });
    if ('result' in outcome) setSentDraft(tags);
  }

  return (
    <Card>
      <Stack gap="xs" role="group" aria-label={t('tags.title')}>
        <Text bold>{t('tags.title')}</Text>
        <ChipRow wrap>
          {visitTags.map((tag) => (
            <Chip
              key={tag}
              icon={amenityIcons[tag]}
              label={t(`amenities.${tag}`)}
              selected={tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </ChipRow>
      </Stack>
      {action.error && <Note tone="red" message={describeFailure(action.error)} />}
      {draft && draft === sentDraft && <Note tone="green" message={t('tags.thanks')} />}
      {draft !== sentDraft && (
        <Button small kind="outline" label={t('tags.send')} busy={action.busy} onPress={sendTags} />
      )}
    </Card>
  );
}

/** Under the receipt of a signed-in driver's recent visit to a station. */
export function VisitTags({ purchase }: { purchase: Purchase }) {
  const user = useUser();
  const now = useNow();
  const { id, stationId, userId } = purchase;
  if (!stationId || !userId || userId !== user?.id || !canTagVisit(purchase, now)) return null;
  return <TagForm purchaseId={id} stationId={stationId} userId={userId} />;
}
