import { Refusal } from '@urjapath/domain/errors';
import { parseVehicleSheet, type VehicleSheet } from '@urjapath/domain/vehicle-sheets';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { TaskFooter } from '@/components/task-footer';
import { vehicleItem } from '@/components/vehicle-words';
import { useAction } from '@/hooks/use-action';
import { describeFailure, joinFacts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { formatAssignment } from './format';
import { useFinish } from './use-finish';
import { useMembers, useSheetPicker, useVehicleRoster, type Members } from './use-fleet';

const PREVIEW_PAGE_SIZE = 20;

function tryParseSheet(...args: Parameters<typeof parseVehicleSheet>) {
  try {
    return { sheet: parseVehicleSheet(...args), refusal: null };
  } catch (error) {
    if (error instanceof Refusal) return { sheet: null, refusal: error };
    throw error;
  }
}

function SheetPreview({ sheet, members }: { sheet: VehicleSheet; members: Members }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PREVIEW_PAGE_SIZE);
  const { vehicles, rejectedRows } = sheet;
  return (
    <>
      {rejectedRows.length > 0 && (
        <Card tone="amber">
          <SectionHeading title={t('fleets.import.rejected', { total: rejectedRows.length })} />
          {rejectedRows.slice(0, visibleCount).map(({ rowNumber, problem, value }) => (
            <ItemRow
              key={rowNumber}
              title={joinFacts([t('fleets.import.row', { rowNumber }), value])}
              detail={t(`fleets.import.problems.${problem}`)}
            />
          ))}
        </Card>
      )}
      <Card>
        <SectionHeading title={t('fleets.import.ready', { total: vehicles.length })} />
        {vehicles.slice(0, visibleCount).map((vehicle) => {
          const item = vehicleItem(vehicle);
          const detail = joinFacts([item.detail, formatAssignment(vehicle.memberId, members)]);
          return <ItemRow key={vehicle.plate} {...item} detail={detail} />;
        })}
      </Card>
      {Math.max(vehicles.length, rejectedRows.length) > visibleCount && (
        <Button
          kind="outline"
          label={t('orders.more')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}

export function FleetImportScreen({ route }: ScreenProps<'FleetImport'>) {
  const { t } = useTranslation();
  const { fleetId } = route.params;
  const members = useMembers(fleetId);
  const roster = useVehicleRoster(fleetId);
  const picker = useSheetPicker();
  const addTask = useAction('fleet.addVehicles', { refreshes: ['fleet.myVehicles'] });
  const { isFinished, finish } = useFinish();
  // A file's text stays out of the field, which would grow to the height of all of its rows.
  const [source, setSource] = useState({ text: '', isFile: false });
  const text = useDeferredValue(source.text);

  const result = useMemo(() => {
    if (!text.trim() || !members.data || !roster.data) return null;
    const plates = roster.data.map(({ plate }) => plate);
    return tryParseSheet(text, { members: members.data, plates });
  }, [text, members.data, roster.data]);
  const vehicles = result?.sheet?.vehicles ?? [];
  const failure = picker.error ?? result?.refusal;

  async function pickFile() {
    const outcome = await picker.run();
    if ('result' in outcome && outcome.result !== null) {
      setSource({ text: outcome.result, isFile: true });
    }
  }

  function changeText(pastedText: string) {
    picker.reset();
    setSource({ text: pastedText, isFile: false });
  }

  return (
    <Page
      title={t('fleets.import.title')}
      footer={
        vehicles.length > 0 && (
          <TaskFooter
            label={t('fleets.import.add', { count: vehicles.length })}
            task={addTask}
            onPress={() => void addTask.run({ fleetId, vehicles }).then(finish)}
          />
        )
      }
    >
      <QueryView query={roster}>
        {() => (
          <>
            {!result?.sheet && <Note icon="grid-outline" message={t('fleets.import.intro')} />}
            <Button
              kind="outline"
              icon="document-attach-outline"
              label={t('fleets.import.pick')}
              onPress={() => void pickFile()}
            />
            <Field
              multiline
              numberOfLines={4}
              label={t('fleets.import.paste')}
              value={source.isFile ? '' : source.text}
              onChangeText={changeText}
              autoCapitalize="none"
              autoCorrect={false}
            />
            {failure && <Note tone="red" message={describeFailure(failure)} />}
            {result?.sheet && <SheetPreview sheet={result.sheet} members={members} />}
          </>
        )}
      </QueryView>
      <DiscardGuard unsaved={source.text !== '' && !isFinished} />
    </Page>
  );
}
