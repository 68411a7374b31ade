import { formatRupees } from '@urjapath/domain/money';
import { productCategories, type ShopProduct } from '@urjapath/domain/shop';
import { pricetagsOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/badge';
import { Page } from '../components/layout';
import { ItemText } from '../components/lists';
import { PagedTable, type Column } from '../components/table';
import { CreateButton, EditButton } from '../forms/action';
import { CheckboxField, SelectField } from '../forms/choice-fields';
import { FieldRow } from '../forms/field';
import { LocalTextField, NumberField, RupeesField, TextField } from '../forms/text-fields';
import { formatNumber } from '../i18n/format';

function ProductFields() {
  const { t } = useTranslation();
  return (
    <>
      <LocalTextField name="details.name" label={t('common.name')} />
      <LocalTextField name="details.description" isMultiline label={t('products.description')} />
      <FieldRow>
        <SelectField
          name="details.category"
          label={t('products.category')}
          options={productCategories}
          getLabel={(category) => t(`products.categories.${category}`)}
        />
        <RupeesField
          name="details.pricePaise"
          label={t('products.price')}
          error={t('products.priceError')}
        />
        <NumberField
          name="details.gstPercent"
          label={t('products.gst')}
          error={t('products.gstError')}
        />
        <TextField
          name="details.hsn"
          inputMode="numeric"
          label={t('products.hsn')}
          error={t('products.hsnError')}
        />
        <NumberField
          name="details.warrantyMonths"
          label={t('products.warranty')}
          error={t('products.warrantyError')}
        />
        <TextField name="details.countryOfOrigin" label={t('products.origin')} />
      </FieldRow>
      <CheckboxField name="details.listed" label={t('products.listed')} />
    </>
  );
}

function ProductStatusBadge({ listed, stock }: ShopProduct) {
  const { t } = useTranslation();
  if (!listed) return <Badge tone="grey">{t('products.hidden')}</Badge>;
  if (stock === 0) return <Badge tone="amber">{t('products.soldOut')}</Badge>;
  return <Badge tone="green">{t('products.onSale')}</Badge>;
}

function ProductActions({ id: productId, stock, ...details }: ShopProduct) {
  const { t } = useTranslation();
  const name = details.name.en;
  return (
    <>
      <EditButton
        request="staff.product.changeStock"
        label={t('common.stock')}
        title={t('common.editStock', { name })}
        description={t('products.currentStock', { stock })}
        defaultValues={{ productId }}
      >
        <NumberField
          name="change"
          inputMode="text"
          label={t('products.stockChange')}
          hint={t('products.stockChangeHint')}
          error={t('common.integerError')}
        />
      </EditButton>
      <EditButton
        request="staff.product.save"
        title={t('common.editNamed', { name })}
        defaultValues={{ productId, details }}
      >
        <ProductFields />
      </EditButton>
    </>
  );
}

export default function ProductsPage() {
  const { t } = useTranslation();
  const columns: Column<ShopProduct>[] = [
    {
      header: t('products.product'),
      render: ({ name, category }) => (
        <ItemText title={name.en} subtitle={t(`products.categories.${category}`)} />
      ),
    },
    {
      header: t('common.price'),
      isNumeric: true,
      isSecondary: true,
      render: ({ pricePaise }) => formatRupees(pricePaise),
    },
    {
      header: t('common.stock'),
      isNumeric: true,
      isSecondary: true,
      render: ({ stock }) => formatNumber(stock),
    },
    {
      header: t('common.status'),
      isSecondary: true,
      render: (product) => <ProductStatusBadge {...product} />,
    },
    {
      header: t('common.actions'),
      isAction: true,
      isNumeric: true,
      render: (product) => <ProductActions key={product.id} {...product} />,
    },
  ];
  return (
    <Page
      title={t('products.title')}
      subtitle={t('products.subtitle')}
      actions={
        <CreateButton
          request="staff.product.save"
          title={t('products.add')}
          successMessage={t('products.added')}
          defaultValues={{ details: { listed: true } }}
        >
          <ProductFields />
        </CreateButton>
      }
    >
      <PagedTable
        request="staff.product.list"
        input={{}}
        label={t('products.title')}
        emptyIcon={pricetagsOutline}
        emptyMessage={t('products.empty')}
        columns={columns}
      />
    </Page>
  );
}
