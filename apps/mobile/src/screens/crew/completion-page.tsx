import {
  isDeliveryPlausible,
  mobilityBill,
  parseDeliveredWh,
  type MobilityRequest,
} from '@urjapath/domain/mobility';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { FieldFrame } from '@/components/field-frame';
import { formatQuantity } from '@/components/mobility/format';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { Stepper } from '@/components/stepper';
import { TaskFooter } from '@/components/task-footer';
import { TaskSheet } from '@/components/task-sheet';
import { useAction } from '@/hooks/use-action';
import { i18n, sentence } from '@/i18n';
import { JobDetails } from './job-details';

/** Job Detail once the work has started. It asks what was delivered and confirms it in rupees. */
export function CompletionPage({ job, stale }: { job: MobilityRequest; stale: boolean }) {
  const { t } = useTranslation();
  const { help } = job;
  const completion = useAction('crew.complete');
  const [energyText, setEnergyText] = useState('');
  const [packCount, setPackCount] = useState(help.quantity);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const delivered = help.type === 'charge' ? parseDeliveredWh(energyText) : packCount;
  const quantityError = validateQuantity(job, delivered);

  function submitQuantity() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    setIsConfirming(!quantityError);
  }

  return (
    <Page
      title={t('crew.job.title')}
      stale={stale}
      footer={
        <TaskFooter label={t('crew.complete.action')} task={completion} onPress={submitQuantity} />
      }
    >
      {help.type === 'charge' ? (
        <Field
          large
          label={t('crew.complete.energy')}
          hint={t('crew.complete.energyHint', { target: formatQuantity(help) })}
          error={isSubmitted ? quantityError : undefined}
          suffix={t('charge.kwh')}
          inputMode="decimal"
          value={energyText}
          onChangeText={setEnergyText}
          onSubmitEditing={submitQuantity}
        />
      ) : (
        <FieldFrame label={t('crew.complete.packs')}>
          <Stepper
            label={t('crew.complete.packs')}
            value={packCount}
            min={1}
            max={help.quantity}
            onChange={setPackCount}
          />
        </FieldFrame>
      )}
      <JobDetails job={job} />
      <DiscardGuard unsaved={energyText !== ''} />
      {delivered !== null && (
        <TaskSheet
          open={isConfirming}
          task={completion}
          title={t('crew.complete.title')}
          message={describeSettlement(job, delivered)}
          confirm={{
            label: sentence('crew.complete.confirm', {
              billedPaise: mobilityBill(job, delivered).totalPaise,
            }),
            onPress: () => void completion.run({ purchaseId: job.id, delivered }),
          }}
          onClose={() => setIsConfirming(false)}
        >
          {delivered > help.quantity && (
            <Note tone="amber" message={describeExcess(job, delivered)} />
          )}
        </TaskSheet>
      )}
    </Page>
  );
}

function describeExcess({ help }: MobilityRequest, delivered: number): string {
  return i18n.t('crew.complete.overTarget', {
    delivered: formatQuantity(help, delivered),
    target: formatQuantity(help),
  });
}

function validateQuantity(job: MobilityRequest, delivered: number | null): string | undefined {
  if (delivered === null) return i18n.t('crew.complete.energyInvalid');
  return isDeliveryPlausible(job.help, delivered) ? undefined : describeExcess(job, delivered);
}

function describeSettlement(job: MobilityRequest, delivered: number): string {
  const billedPaise = mobilityBill(job, delivered).totalPaise;
  const refundPaise = mobilityBill(job).totalPaise - billedPaise;
  return sentence(refundPaise > 0 ? 'crew.complete.summaryWithRefund' : 'crew.complete.summary', {
    delivered: formatQuantity(job.help, delivered),
    billedPaise,
    refundPaise,
  });
}
