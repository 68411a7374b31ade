import type { RequestName } from '@urjapath/domain/requests';
import { addOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonStyle } from '../components/button';
import { Switch } from '../components/controls';
import { Modal } from '../components/modal';
import { useShowToast } from '../components/toast';
import { RequestForm, type RequestFormProps } from './request-form';
import { TextField } from './text-fields';

interface ActionProps<Name extends RequestName> extends Omit<
  RequestFormProps<Name>,
  'submitLabel' | 'onAlreadyApplied'
> {
  title: string;
  description?: string;
  submitLabel?: string;
  successMessage?: string;
  /** Labels the reason as optional, for a request whose schema does not require one. */
  isRoutine?: boolean;
}

/** Confirms a change, and collects its reason for the audit log. */
function ActionDialog<Name extends RequestName>({
  title,
  description,
  submitLabel,
  successMessage,
  isRoutine,
  onSuccess,
  onClose,
  children,
  ...formProps
}: ActionProps<Name> & { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (
    <Modal title={title} onClose={onClose}>
      {description && <p>{description}</p>}
      <RequestForm
        {...formProps}
        submitLabel={submitLabel ?? title}
        onSuccess={(result, input) => {
          onClose();
          showToast(successMessage ?? t('common.saved'));
          onSuccess?.(result, input);
        }}
        // An open form would invite another submit, which would apply the change a second time.
        onAlreadyApplied={() => {
          onClose();
          showToast(t('errors.request_id_reused'));
        }}
      >
        {children}
        <TextField
          name="reason"
          label={t('common.reason')}
          isOptional={isRoutine}
          hint={t('common.reasonHint')}
          error={t('common.reasonError')}
        />
      </RequestForm>
    </Modal>
  );
}

/** `label` defaults to the dialog's `title`. */
export function ActionButton<Name extends RequestName>({
  label,
  variant,
  icon,
  ...props
}: ActionProps<Name> & ButtonStyle & { label?: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        aria-label={props.title}
        variant={variant ?? (props.isDestructive ? 'dangerText' : 'secondary')}
        icon={icon}
        onClick={() => setIsOpen(true)}
      >
        {label ?? props.title}
      </Button>
      {isOpen && <ActionDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A page's primary action, which creates a record. */
export function CreateButton<Name extends RequestName>(
  props: ActionProps<Name> & Pick<ButtonStyle, 'icon'>,
) {
  return <ActionButton variant="primary" icon={addOutline} {...props} />;
}

/** Adds an item to a section's list. */
export function AddButton<Name extends RequestName>(props: ActionProps<Name>) {
  const { t } = useTranslation();
  return <ActionButton variant="text" icon={addOutline} label={t('common.add')} {...props} />;
}

export function EditButton<Name extends RequestName>(
  props: ActionProps<Name> & { label?: string },
) {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="text"
      label={t('common.edit')}
      submitLabel={t('common.save')}
      {...props}
    />
  );
}

export function ActionSwitch<Name extends RequestName>({
  label,
  isOn,
  ...props
}: Omit<ActionProps<Name>, 'title'> & { label: string; isOn: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Switch label={label} isOn={isOn} onClick={() => setIsOpen(true)} />
      {isOpen && (
        <ActionDialog
          {...props}
          title={label}
          submitLabel={isOn ? t('common.switchOff') : t('common.switchOn')}
          isDestructive={isOn}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
