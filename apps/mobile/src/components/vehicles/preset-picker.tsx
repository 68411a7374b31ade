import { vehicleBodies, vehiclePresets, type VehiclePreset } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { Icon } from '@/components/icon';
import { ItemRow } from '@/components/item-row';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Sheet } from '@/components/sheet';
import { vehicleItem } from '@/components/vehicle-words';

export function PresetPicker({ onPick }: { onPick: (preset: VehiclePreset) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const words = search.toLowerCase().split(/\s+/);
  const found = vehiclePresets.filter(({ label }) =>
    words.every((word) => label.toLowerCase().includes(word)),
  );

  function pick(preset: VehiclePreset) {
    onPick(preset);
    setOpen(false);
  }

  return (
    <>
      <Card tone="green" onPress={() => setOpen(true)}>
        <ItemRow
          icon="sparkles-outline"
          title={t('vehicles.presets.title')}
          detail={t('vehicles.presets.detail')}
        >
          <Icon name="chevron-forward" size={18} color="green" />
        </ItemRow>
      </Card>
      <Sheet open={open} title={t('vehicles.presets.title')} onClose={() => setOpen(false)}>
        <Field
          label={t('vehicles.presets.search')}
          icon="search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
        {found.length === 0 && <Note message={t('vehicles.presets.notListed')} />}
        {vehicleBodies.map((body) => (
          <MenuGroup key={body} title={t(`vehicles.bodies.${body}`)}>
            {found
              .filter((preset) => preset.body === body)
              .map((preset) => (
                <MenuRow key={preset.label} {...vehicleItem(preset)} onPress={() => pick(preset)} />
              ))}
          </MenuGroup>
        ))}
      </Sheet>
    </>
  );
}
