import { supportPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { PhotoPicker } from '@/components/photos/photo-picker';
import type { MessageDraft } from './use-ticket';

export function MessageFields({ draft, label }: { draft: MessageDraft; label: string }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={draft.control}
        name="text"
        multiline
        label={label}
        hint={t('support.message.hint')}
        invalid={t('support.message.invalid', { max: supportPolicy.maxMessageLength })}
      />
      <PhotoPicker attachments={draft.attachments} />
    </>
  );
}
