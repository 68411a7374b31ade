import type { PasteResult } from '@urjapath/domain/price-paste';
import { clipboardOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/button';
import { Modal } from '../../components/modal';
import { Notice } from '../../components/notice';
import { Form } from '../../forms/form';
import { TextField } from '../../forms/text-fields';

const MAX_PROBLEMS_SHOWN = 20;

const pasteSchema = z.object({ text: z.string().trim().min(1) });

export function PasteButton({ onPaste }: { onPaste(text: string): void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={clipboardOutline} onClick={() => setIsOpen(true)}>
        {t('prices.paste.title')}
      </Button>
      {isOpen && (
        <Modal title={t('prices.paste.title')} onClose={() => setIsOpen(false)}>
          <p>{t('prices.paste.description')}</p>
          <Form
            schema={pasteSchema}
            defaultValues={{ text: '' }}
            submitLabel={t('prices.paste.submit')}
            onSubmit={async ({ text }) => {
              setIsOpen(false);
              onPaste(text);
            }}
          >
            <TextField
              name="text"
              isMultiline
              className="min-h-48"
              label={t('prices.paste.label')}
            />
          </Form>
        </Modal>
      )}
    </>
  );
}

export function PasteReport({ entries, problems }: PasteResult) {
  const { t } = useTranslation();
  const hiddenCount = problems.length - MAX_PROBLEMS_SHOWN;
  return (
    <Notice tone={problems.length > 0 || entries.length === 0 ? 'amber' : 'green'}>
      <p>{t('prices.paste.read', { count: entries.length })}</p>
      <ul className="font-normal wrap-anywhere">
        {problems.slice(0, MAX_PROBLEMS_SHOWN).map(({ code, row, value }, index) => (
          <li key={index}>{t(`prices.paste.problems.${code}`, { row, value })}</li>
        ))}
        {hiddenCount > 0 && <li>{t('common.andMore', { count: hiddenCount })}</li>}
      </ul>
    </Notice>
  );
}
