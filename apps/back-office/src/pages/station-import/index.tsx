import { listedKinds, listFields } from '@urjapath/domain/lists';
import { listPolicy } from '@urjapath/domain/policy';
import { requests, type InputOf } from '@urjapath/domain/requests';
import type { ListPreview } from '@urjapath/domain/office';
import { fuels } from '@urjapath/domain/stations';
import { documentTextOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/button';
import { Page } from '../../components/layout';
import { EmptyState } from '../../components/query-state';
import { ActionButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { FieldDisclosure, FieldLayout } from '../../forms/field';
import { RequestForm } from '../../forms/request-form';
import { TextField } from '../../forms/text-fields';
import { ImportPreview } from './import-preview';

const ENCODINGS = requests['staff.list.preview'].input.shape.encoding.unwrap().options;
const MAX_FILE_BYTES = listPolicy.maxFileMb * 1024 * 1024;

/** Resolves to null if `file` cannot be read. */
function readAsBase64(file: File): Promise<string | null> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => resolve(null);
    reader.readAsDataURL(file);
  });
}

function ListFileField({ onFileName }: { onFileName(fileName: string): void }) {
  const { t } = useTranslation();
  const {
    field: { onChange },
    fieldState,
  } = useController({ name: 'fileBase64' });
  const message = t('stationImport.fileHint', { size: listPolicy.maxFileMb });

  async function handleFile(file: File | undefined): Promise<void> {
    onFileName(file?.name ?? '');
    onChange(null);
    if (file && file.size <= MAX_FILE_BYTES) onChange(await readAsBase64(file));
  }

  return (
    <FieldLayout
      label={t('stationImport.file')}
      hint={message}
      error={message}
      isInvalid={fieldState.invalid}
    >
      {(controlProps) => (
        <input
          type="file"
          accept=".csv,.tsv,.txt,.gz,.xlsx"
          {...controlProps}
          onChange={(event) => handleFile(event.target.files?.[0])}
          className="input file:mr-3 file:font-semibold file:text-green-ink"
        />
      )}
    </FieldLayout>
  );
}

export default function StationImportPage() {
  const { t } = useTranslation();
  const [fileName, setFileName] = useState('');
  const [draft, setDraft] = useState<{
    preview: ListPreview;
    input: InputOf<'staff.list.preview'>;
  } | null>(null);
  const clearDraft = () => setDraft(null);
  const autoDetected = { isOptional: true, placeholder: t('stationImport.detect') };
  return (
    <Page
      title={t('stationImport.title')}
      subtitle={t('stationImport.subtitle')}
      actions={
        <>
          <LinkButton to="/stations">{t('common.back')}</LinkButton>
          {draft && draft.preview.added + draft.preview.changed > 0 && (
            <ActionButton
              request="staff.list.import"
              variant="primary"
              title={t('stationImport.submit', {
                count: draft.preview.added + draft.preview.changed,
              })}
              description={t('stationImport.description')}
              successMessage={t('stationImport.success')}
              defaultValues={{ ...draft.input, fileName }}
              onSuccess={clearDraft}
            />
          )}
        </>
      }
    >
      <div className="grid items-start gap-4 lg:grid-cols-3">
        {/* Any edit makes the preview stale. */}
        <div className="card min-w-0 p-5" onChange={clearDraft}>
          <RequestForm
            request="staff.list.preview"
            submitLabel={t('stationImport.preview')}
            onSuccess={(preview, input) => setDraft({ preview, input })}
          >
            <ListFileField onFileName={setFileName} />
            <SelectField
              {...autoDetected}
              name="kind"
              label={t('common.kind')}
              options={listedKinds}
              getLabel={(kind) => t(`terms.stationKinds.${kind}`)}
            />
            <SelectField
              {...autoDetected}
              name="fuel"
              label={t('stationImport.fields.fuel')}
              options={fuels}
              getLabel={(fuel) => t(`terms.fuels.${fuel}`)}
            />
            <FieldDisclosure label={t('stationImport.advanced')}>
              <SelectField
                {...autoDetected}
                name="encoding"
                label={t('stationImport.encoding')}
                options={ENCODINGS}
                getLabel={(encoding) => encoding.toUpperCase()}
              />
              {listFields.map((field) => (
                <TextField
                  key={field}
                  name={`columns.${field}`}
                  isOptional
                  label={t('stationImport.column', { field: t(`stationImport.fields.${field}`) })}
                />
              ))}
            </FieldDisclosure>
          </RequestForm>
        </div>
        <div className="min-w-0 space-y-4 lg:col-span-2">
          {draft ? (
            <ImportPreview preview={draft.preview} />
          ) : (
            <div className="card">
              <EmptyState icon={documentTextOutline} message={t('stationImport.empty')} />
            </div>
          )}
        </div>
      </div>
    </Page>
  );
}
