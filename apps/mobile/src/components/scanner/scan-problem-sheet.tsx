import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

interface Props {
  /** Why the code led nowhere. Null closes the sheet. */
  problem: string | null;
  advice?: string;
  onClose: () => void;
}

export function ScanProblemSheet({ problem, advice, onClose }: Props) {
  const { t } = useTranslation();
  if (problem === null) return null;
  return (
    <Sheet
      open
      title={t('scanner.problem')}
      onClose={onClose}
      footer={<Button label={t('components.retry')} onPress={onClose} />}
    >
      <Note tone="red" message={problem} />
      {!!advice && <Text>{advice}</Text>}
    </Sheet>
  );
}
