import { formatPhone } from '@urjapath/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { ListFilter } from '@/components/list-filter';
import { MenuRow } from '@/components/menu-row';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { MAX_SHEET_ROWS, useListFilter } from '@/hooks/use-list-filter';
import { formatAssignment, formatMemberName } from './format';
import type { Members } from './use-fleet';

interface Props {
  members: Members;
  /** Null is every driver. */
  memberId: string | null;
  onChange: (memberId: string | null) => void;
}

export function DriverField({ members, memberId, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const filter = useListFilter(members.data ?? [], ({ name, phone }) => name + phone);

  function selectDriver(selectedId: string | null) {
    onChange(selectedId);
    setOpen(false);
  }

  return (
    <>
      <MenuRow
        icon="person-outline"
        title={t('fleets.vehicles.driver')}
        detail={formatAssignment(memberId, members)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title={t('fleets.vehicles.driver')} onClose={() => setOpen(false)}>
        <ListFilter filter={filter} />
        <Stack gap="sm" role="radiogroup" aria-label={t('fleets.vehicles.driver')}>
          <ChoiceRow
            title={t('fleets.vehicles.allDrivers')}
            selected={memberId === null}
            onPress={() => selectDriver(null)}
          />
          {filter.matches.slice(0, MAX_SHEET_ROWS).map((member) => (
            <ChoiceRow
              key={member.id}
              title={formatMemberName(member)}
              detail={formatPhone(member.phone)}
              selected={member.id === memberId}
              onPress={() => selectDriver(member.id)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
