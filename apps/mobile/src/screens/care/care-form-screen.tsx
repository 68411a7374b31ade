import { careServices, typedCare, type CareService } from '@urjapath/domain/care';
import { carePolicy } from '@urjapath/domain/policy';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { DiscardGuard } from '@/components/discard-guard';
import { FieldFrame } from '@/components/field-frame';
import { FormField } from '@/components/form-field';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PhotoPicker } from '@/components/photos/photo-picker';
import { Stack } from '@/components/stack';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import { useAttachments } from '@/hooks/use-attachments';
import type { ScreenProps } from '@/types/navigation';
import { createSchemaResolver } from '@/utils/schema-resolver';

const resolver = createSchemaResolver(typedCare);
const blank = { service: 'lifecycle' as CareService, packId: '', details: '' };
const icons = { lifecycle: 'pulse-outline', recycle: 'leaf-outline' } as const;

export function CareFormScreen({ navigation }: ScreenProps<'BatteryCare'>) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: blank, resolver });
  const { value: chosen, onChange: choose } = useController({ control, name: 'service' }).field;
  const attachments = useAttachments();
  const asking = useAction('care.request');
  const [purchaseId, setPurchaseId] = useState<string>();
  const { photos, adding } = attachments;

  useEffect(() => {
    if (purchaseId) navigation.replace('CareRequest', { purchaseId });
  }, [navigation, purchaseId]);

  const send = handleSubmit(async (request) => {
    const outcome = await asking.run({ ...request, photos });
    if ('result' in outcome) setPurchaseId(outcome.result.purchaseId);
  });

  return (
    <Page
      title={t('care.title')}
      footer={
        <TaskFooter
          label={t('care.send')}
          task={asking}
          hint={t('care.free')}
          blocker={adding.busy ? t('photos.preparing') : null}
          onPress={() => void send()}
        />
      }
    >
      <FieldFrame label={t('care.need')}>
        <Stack gap="sm" role="radiogroup" aria-label={t('care.need')}>
          {careServices.map((service) => (
            <ChoiceRow
              key={service}
              icon={icons[service]}
              title={t(`care.services.${service}.title`)}
              detail={t(`care.services.${service}.detail`)}
              selected={service === chosen}
              onPress={() => choose(service)}
            />
          ))}
        </Stack>
      </FieldFrame>
      <FormField
        control={control}
        name="packId"
        icon="barcode-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('care.packId.label')}
        hint={t('care.packId.hint')}
        invalid={t('care.packId.invalid')}
      />
      <FormField
        control={control}
        name="details"
        multiline
        label={t('care.details.label')}
        invalid={t('care.details.invalid', { max: carePolicy.maxNoteLength })}
      />
      <PhotoPicker attachments={attachments} />
      <Note tone="amber" message={t('care.safety')} />
      <DiscardGuard unsaved={(formState.isDirty || photos.length > 0) && !purchaseId} />
    </Page>
  );
}
