import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { useDataExport } from '@/hooks/use-exports';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';

const erasedCategories = [
  ['login', 'person-outline'],
  ['vehicles', 'car-outline'],
  ['tickets', 'chatbubbles-outline'],
  ['points', 'gift-outline'],
] as const;

/** The export, and what deletion does and does not remove. */
export function DataCards() {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, error } = useDataExport();
  return (
    <>
      <Card>
        <SectionHeading icon="download-outline" title={t('deletion.copy.title')} />
        <Text>{t('deletion.copy.message')}</Text>
        {error && online && <Note tone="red" message={describeFailure(error)} />}
        <Button
          kind="outline"
          small
          label={t(online ? 'deletion.copy.action' : 'components.needsConnection')}
          busy={busy}
          disabled={!online}
          onPress={() => void run()}
        />
      </Card>
      <Card>
        <SectionHeading icon="trash-outline" title={t('deletion.erased.title')} />
        {erasedCategories.map(([category, icon]) => (
          <IconLine key={category} icon={icon} text={t(`deletion.erased.${category}`)} />
        ))}
      </Card>
      <Card>
        <SectionHeading icon="archive-outline" title={t('deletion.kept.title')} />
        <Text>{t('deletion.kept.message')}</Text>
      </Card>
    </>
  );
}
