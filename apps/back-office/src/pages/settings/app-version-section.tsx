import type { PlatformSettings } from '@urjapath/domain/flags';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { Property, PropertyList } from '../../components/lists';
import { EditButton } from '../../forms/action';
import { TextField } from '../../forms/text-fields';

export function AppVersionSection({ settings }: { settings: PlatformSettings }) {
  const { t } = useTranslation();
  const { minAppVersion = null } = settings;
  return (
    <Section
      title={t('settings.appVersion.title')}
      subtitle={t('settings.appVersion.subtitle')}
      actions={
        <EditButton
          request="staff.platform.setMinAppVersion"
          title={t('settings.appVersion.edit')}
          description={t('settings.appVersion.description')}
          defaultValues={{ minAppVersion }}
        >
          <TextField
            name="minAppVersion"
            isOptional
            isNullable
            label={t('settings.appVersion.label')}
            error={t('settings.appVersion.error')}
          />
        </EditButton>
      }
    >
      <PropertyList>
        <Property label={t('settings.appVersion.label')}>
          {minAppVersion ?? t('settings.notSet')}
        </Property>
      </PropertyList>
    </Section>
  );
}
