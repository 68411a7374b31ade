import { getRate, statementCycles, type OperatorAccount } from '@urjapath/domain/books';
import { booksPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { Property, PropertyList } from '../../components/lists';
import { Notice } from '../../components/notice';
import { EditButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { NumberField, TextField } from '../../forms/text-fields';
import { useStaff } from '../../hooks/staff';

export function TermsSection({ account }: { account: OperatorAccount }) {
  const { t } = useTranslation();
  const { role } = useStaff();
  const { id: operatorId, cycle } = account;
  const commissionPercent = getRate(account.commissionRates, Infinity);
  const editButton = (
    <EditButton
      request="staff.account.setTerms"
      title={t('books.terms.edit')}
      description={t('books.terms.description')}
      defaultValues={{ operatorId, commissionPercent, cycle }}
    >
      <NumberField
        name="commissionPercent"
        label={t('books.commission.percent')}
        hint={t('books.terms.commissionHint')}
        error={t('books.terms.commissionError', { limit: booksPolicy.maxCommissionPercent })}
      />
      <SelectField
        name="cycle"
        label={t('books.terms.cycle')}
        options={statementCycles}
        getLabel={(option) => t(`books.terms.cycles.${option}`)}
      />
    </EditButton>
  );
  return (
    <Section title={t('books.terms.title')} actions={role === 'admin' && editButton}>
      <PropertyList>
        <Property label={t('books.lines.commission.label')}>{`${commissionPercent}%`}</Property>
        <Property label={t('books.terms.cycle')}>{t(`books.terms.cycles.${cycle}`)}</Property>
      </PropertyList>
    </Section>
  );
}

export function BankSection({ account: { id: operatorId, bank } }: { account: OperatorAccount }) {
  const { t } = useTranslation();
  const isAdmin = useStaff().role === 'admin';
  const editButton = (
    <EditButton
      request="staff.account.setBank"
      title={t('books.bank.edit')}
      description={t('books.bank.description')}
      defaultValues={{ operatorId, holderName: bank?.holderName, ifsc: bank?.ifsc }}
    >
      <TextField name="holderName" label={t('books.bank.holderName')} />
      <TextField
        name="accountNumber"
        inputMode="numeric"
        label={t('books.bank.accountNumber')}
        error={t('books.bank.accountNumberError')}
      />
      <TextField
        name="ifsc"
        autoCapitalize="characters"
        label={t('books.bank.ifsc')}
        error={t('books.bank.ifscError')}
      />
    </EditButton>
  );
  return (
    <Section
      title={t('books.bank.title')}
      subtitle={isAdmin ? undefined : t('books.bank.adminOnly')}
      actions={isAdmin && editButton}
    >
      {bank ? (
        <PropertyList>
          <Property label={t('books.bank.holderName')}>{bank.holderName}</Property>
          <Property label={t('books.bank.accountNumber')}>{bank.accountNumber}</Property>
          <Property label={t('books.bank.ifsc')}>{bank.ifsc}</Property>
        </PropertyList>
      ) : (
        <Notice tone="amber">{t('books.bank.missing')}</Notice>
      )}
    </Section>
  );
}
