import { chevronDownOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/icon';
import { Modal } from '../components/modal';
import { OperatorPicker } from '../components/pickers';
import { useStaff } from '../hooks/staff';
import { FieldLayout } from './field';

interface PickerFieldProps {
  label: string;
  /** Describes the current selection. */
  text: string | undefined;
  error?: string;
  isInvalid: boolean;
  children(close: () => void): ReactNode;
}

/** A select whose options are paged on the server, and so open in a dialog. */
export function PickerField({ text, children, ...layoutProps }: PickerFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <FieldLayout error={t('common.choiceError')} {...layoutProps}>
        {(controlProps) => (
          <button
            type="button"
            aria-haspopup="dialog"
            {...controlProps}
            onClick={() => setIsOpen(true)}
            className="input flex items-center justify-between text-left"
          >
            {text ?? t('common.choose')}
            <Icon icon={chevronDownOutline} />
          </button>
        )}
      </FieldLayout>
      {isOpen && (
        <Modal title={layoutProps.label} onClose={close}>
          {children(close)}
        </Modal>
      )}
    </>
  );
}

/** Rendered only for an admin with no operator filter. Otherwise the form's default value applies. */
export function OperatorField({ name }: { name: string }) {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const {
    field: { onChange },
    fieldState,
  } = useController({ name });
  const [operatorName, setOperatorName] = useState<string>();
  if (operator) return null;
  return (
    <PickerField label={t('common.operator')} text={operatorName} isInvalid={fieldState.invalid}>
      {(close) => (
        <OperatorPicker
          onSelect={(selected) => {
            onChange(selected.id);
            setOperatorName(selected.name);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
