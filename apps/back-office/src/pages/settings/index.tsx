import { flagNames, isOn, PLATFORM, type PlatformSettings } from '@urjapath/domain/flags';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Page, Section } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { OperatorPicker } from '../../components/pickers';
import { QueryState } from '../../components/query-state';
import { ActionSwitch, AddButton, EditButton } from '../../forms/action';
import { TextField } from '../../forms/text-fields';
import { useRequestQuery } from '../../hooks/requests';
import { useStaff } from '../../hooks/staff';
import { AppVersionSection } from './app-version-section';
import {
  HelplineField,
  HelplineSection,
  LegalSection,
  MessageSection,
  NameSection,
  ServiceSection,
} from './operator-sections';

function FlagSection({ settings }: { settings: PlatformSettings }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.features')} subtitle={t('settings.featuresSubtitle')}>
      <List>
        {flagNames.map((flag) => (
          <ListItem
            key={flag}
            title={t(`settings.switches.${flag}.title`)}
            subtitle={t(`settings.switches.${flag}.description`)}
          >
            <ActionSwitch
              request="staff.platform.setFlag"
              label={t(`settings.switches.${flag}.title`)}
              isOn={isOn(settings, flag)}
              description={t('settings.switchDescription')}
              defaultValues={{ flag, on: !isOn(settings, flag) }}
            />
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

function ContactSection({
  settings: { helpline, grievanceContact },
}: {
  settings: PlatformSettings;
}) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('settings.contacts')}
      actions={
        <EditButton
          request="staff.platform.setContacts"
          title={t('settings.editContacts')}
          defaultValues={{ helpline, grievanceContact }}
        >
          <HelplineField name="helpline" />
          <TextField
            name="grievanceContact"
            isOptional
            isNullable
            label={t('settings.grievance')}
          />
        </EditButton>
      }
    >
      <PropertyList>
        <Property label={t('settings.helpline')}>{helpline ?? t('settings.notSet')}</Property>
        <Property label={t('settings.grievance')}>
          {grievanceContact ?? t('settings.notSet')}
        </Property>
      </PropertyList>
    </Section>
  );
}

function OperatorListSection() {
  const { t } = useTranslation();
  const { selectOperator } = useStaff();
  return (
    <Section
      title={t('common.operators')}
      subtitle={t('settings.operatorsSubtitle')}
      actions={
        <AddButton
          request="staff.operator.create"
          title={t('settings.addOperator')}
          description={t('settings.addOperatorDescription')}
          onSuccess={(created) => selectOperator(created)}
        >
          <TextField name="name" label={t('common.name')} />
        </AddButton>
      }
    >
      <OperatorPicker onSelect={selectOperator} />
    </Section>
  );
}

/** Shows the selected operator's settings, or the platform's when an admin has selected none. */
export default function SettingsPage() {
  const { t } = useTranslation();
  const { role, operator: selected, selectOperator } = useStaff();
  const operatorId = selected?.id ?? PLATFORM;
  const isPlatform = operatorId === PLATFORM && role === 'admin';
  const settingsQuery = useRequestQuery('staff.platform.get', {});
  const operatorQuery = useRequestQuery('staff.operator.get', { operatorId });
  return (
    <Page
      title={t('settings.title')}
      subtitle={
        isPlatform
          ? t('settings.platformSubtitle')
          : t('settings.operatorSubtitle', { name: selected?.name })
      }
      actions={
        role === 'admin' &&
        !isPlatform && (
          <Button onClick={() => selectOperator(null)}>{t('settings.platform')}</Button>
        )
      }
    >
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <div className="min-w-0 space-y-4">
          <QueryState query={settingsQuery}>
            {(settings) =>
              isPlatform ? (
                <>
                  <FlagSection settings={settings} />
                  <ContactSection settings={settings} />
                  <AppVersionSection settings={settings} />
                </>
              ) : (
                operatorQuery.data && (
                  <ServiceSection operator={operatorQuery.data} settings={settings} />
                )
              )
            }
          </QueryState>
        </div>
        <div className="min-w-0 space-y-4">
          <QueryState query={operatorQuery}>
            {(operator) => (
              <>
                {!isPlatform && role === 'admin' && <NameSection operator={operator} />}
                {!isPlatform && <MessageSection operator={operator} />}
                {!isPlatform && <HelplineSection operator={operator} />}
                <LegalSection operator={operator} />
              </>
            )}
          </QueryState>
          {isPlatform && <OperatorListSection />}
        </div>
      </div>
    </Page>
  );
}
