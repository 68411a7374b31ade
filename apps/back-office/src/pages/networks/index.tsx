import type { NetworkSummary } from '@urjapath/domain/office';
import { gitNetworkOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { PagedTable, type Column } from '../../components/table';
import { CreateButton } from '../../forms/action';
import { CheckboxField } from '../../forms/choice-fields';
import { TextField } from '../../forms/text-fields';
import { useSearchParam } from '../../hooks/search-param';
import { formatDate } from '../../i18n/format';
import { NetworkDrawer, NetworkStatusBadge } from './network-drawer';

export default function NetworksPage() {
  const { t } = useTranslation();
  const [networkId, selectId] = useSearchParam('id');
  const columns: Column<NetworkSummary>[] = [
    {
      header: t('networks.network'),
      render: ({ name, versionsUrl }) => (
        <ItemText title={name} subtitle={new URL(versionsUrl).host} />
      ),
    },
    { header: t('networks.version'), isSecondary: true, render: ({ version }) => version },
    {
      header: t('networks.since'),
      isSecondary: true,
      render: ({ connectedAt }) => connectedAt && formatDate(connectedAt),
    },
    { header: t('common.status'), render: (network) => <NetworkStatusBadge network={network} /> },
  ];
  return (
    <Page
      title={t('networks.title')}
      subtitle={t('networks.subtitle')}
      actions={
        <CreateButton
          request="staff.network.connect"
          title={t('networks.connect')}
          description={t('networks.connectDescription')}
          successMessage={t('networks.connected')}
          defaultValues={{ plainToken: false }}
          onSuccess={({ id }) => selectId(id)}
        >
          <TextField name="name" label={t('common.name')} />
          <TextField
            name="versionsUrl"
            type="url"
            label={t('networks.url')}
            error={t('networks.urlError')}
          />
          <TextField name="token" autoCapitalize="none" label={t('networks.token')} />
          <CheckboxField name="plainToken" label={t('networks.plainToken')} />
        </CreateButton>
      }
    >
      <PagedTable
        request="staff.network.list"
        input={{}}
        label={t('networks.title')}
        emptyIcon={gitNetworkOutline}
        emptyMessage={t('networks.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {networkId && <NetworkDrawer networkId={networkId} onClose={() => selectId(null)} />}
    </Page>
  );
}
