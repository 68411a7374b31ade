import {
  flagNames,
  isOn,
  offers,
  siteServices,
  type Operator,
  type PlatformSettings,
} from '@urjapath/domain/flags';
import { officePolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Section } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { Notice } from '../../components/notice';
import { ActionButton, ActionSwitch, EditButton } from '../../forms/action';
import { LocalTextField, TextField } from '../../forms/text-fields';
import { useStaff } from '../../hooks/staff';

interface OperatorProps {
  operator: Operator;
}

export function NameSection({ operator: { id: operatorId, name } }: OperatorProps) {
  const { t } = useTranslation();
  const { selectOperator } = useStaff();
  return (
    <Section
      title={t('common.name')}
      actions={
        <EditButton
          request="staff.operator.update"
          title={t('settings.rename')}
          description={t('settings.renameDescription')}
          defaultValues={{ operatorId, changes: { name } }}
          onSuccess={(renamed) => selectOperator(renamed)}
        >
          <TextField name="changes.name" label={t('common.name')} />
        </EditButton>
      }
    >
      <p>{name}</p>
    </Section>
  );
}

export function ServiceSection({
  operator,
  settings,
}: OperatorProps & { settings: PlatformSettings }) {
  const { t } = useTranslation();
  const disabledFlags: string[] = flagNames.filter((flag) => !isOn(settings, flag));
  return (
    <Section title={t('settings.services')} subtitle={t('settings.servicesSubtitle')}>
      <List>
        {siteServices.map((service) => (
          <ListItem
            key={service}
            title={t(`settings.switches.${service}.title`)}
            subtitle={t(`settings.switches.${service}.description`)}
          >
            {disabledFlags.includes(service) && (
              <Badge tone="grey">{t('settings.offEverywhere')}</Badge>
            )}
            <ActionSwitch
              request="staff.operator.update"
              label={t(`settings.switches.${service}.title`)}
              isOn={offers(operator, service)}
              description={t('settings.switchDescription')}
              defaultValues={{
                operatorId: operator.id,
                changes: { service: { service, on: !offers(operator, service) } },
              }}
            />
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

export function MessageSection({ operator: { id: operatorId, message } }: OperatorProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('settings.message.title')}
      actions={
        <>
          {message && (
            <ActionButton
              request="staff.operator.update"
              isDestructive
              label={t('common.remove')}
              title={t('settings.message.remove')}
              successMessage={t('common.removed')}
              defaultValues={{ operatorId, changes: { message: null } }}
            />
          )}
          <EditButton
            request="staff.operator.update"
            title={t('settings.message.edit')}
            description={t('settings.message.description')}
            defaultValues={{ operatorId, changes: { message: message ?? { en: '' } } }}
          >
            <LocalTextField
              name="changes.message"
              isMultiline
              label={t('settings.message.label')}
              error={t('settings.message.error', { limit: officePolicy.maxMessageLength })}
            />
          </EditButton>
        </>
      }
    >
      {message ? (
        <Notice tone="blue">{message.en}</Notice>
      ) : (
        <p className="text-quiet">{t('settings.message.empty')}</p>
      )}
    </Section>
  );
}

export function HelplineField({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      type="tel"
      isOptional
      isNullable
      label={t('settings.helpline')}
      error={t('settings.helplineError')}
    />
  );
}

export function HelplineSection({ operator: { id: operatorId, helpline } }: OperatorProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('settings.helpline')}
      actions={
        <EditButton
          request="staff.operator.update"
          title={t('settings.editHelpline')}
          defaultValues={{ operatorId, changes: { helpline } }}
        >
          <HelplineField name="changes.helpline" />
        </EditButton>
      }
    >
      <p>{helpline ?? t('settings.notSet')}</p>
    </Section>
  );
}

export function LegalSection({ operator: { id: operatorId, legal } }: OperatorProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('settings.legal.title')}
      subtitle={t('settings.legal.subtitle')}
      actions={
        <EditButton
          request="staff.operator.update"
          title={t('settings.legal.edit')}
          defaultValues={{ operatorId, changes: { legal: legal ?? { gstin: null } } }}
        >
          <TextField name="changes.legal.name" label={t('settings.legal.name')} />
          <TextField name="changes.legal.address" isMultiline label={t('common.address')} />
          <TextField
            name="changes.legal.gstin"
            isOptional
            isNullable
            autoCapitalize="characters"
            label={t('settings.legal.gstin')}
            error={t('settings.legal.gstinError')}
          />
        </EditButton>
      }
    >
      {legal ? (
        <PropertyList>
          <Property label={t('settings.legal.name')}>{legal.name}</Property>
          <Property label={t('common.address')}>{legal.address}</Property>
          <Property label={t('settings.legal.gstin')}>
            {legal.gstin ?? t('settings.notSet')}
          </Property>
        </PropertyList>
      ) : (
        <Notice tone="amber">{t('settings.legal.missing')}</Notice>
      )}
    </Section>
  );
}
