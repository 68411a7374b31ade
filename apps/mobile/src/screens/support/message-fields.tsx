import { supportPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { PhotoPicker } from '@/components/photos/photo-picker';
import type { MessageDraft } from './use-ticket';

interface Props {
  draft: MessageDraft;
  label: string;
  readOnly?: boolean;
}

export function MessageFields({ draft, label, readOnly }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={draft.control}
        name="text"
        multiline
        readOnly={readOnly}
        label={label}
        hint={t('support.message.hint')}
        invalid={t('support.message.invalid', { max: supportPolicy.maxMessageLength })}
      />
      <PhotoPicker attachments={draft.attachments} disabled={readOnly} />
    </>
  );
}
