import { tankCapacityRange, type FleetMember, type FleetVehicleDetails } from '../fleets';
import type { Plug } from '../stations';
import {
  LONGEST_VEHICLE_LABEL,
  mayPlugIn,
  plainVehicle,
  vehicleRanges,
  type VehicleBody,
  type VehiclePreset,
} from '../vehicles';
import {
  findMemberId,
  findPreset,
  isAllDriversLabel,
  parseBody,
  parseCapacity,
  parseKind,
  parsePlugs,
  parseSheetPlate,
} from './cells';
import { parseSheetTable, type SheetRow } from './table';

type RowProblem =
  | 'extra_cells'
  | 'bad_plate'
  | 'repeated_plate'
  | 'bad_fuel'
  | 'bad_body'
  | 'bad_capacity'
  | 'bad_connector'
  | 'unknown_driver';

export interface VehicleSheet {
  vehicles: FleetVehicleDetails[];
  rejectedRows: { rowNumber: number; problem: RowProblem; value: string }[];
}

type Cells = SheetRow['cells'];

/** For an electric model that is not a preset, in a sheet that names no connector. */
const defaultPlugs: Record<VehicleBody, Plug[]> = {
  car: ['ccs2', 'type2', 'socket_15a'],
  two_wheeler: ['socket_15a', 'lev_ac', 'bharat_ac'],
  three_wheeler: ['socket_15a', 'lev_ac', 'bharat_ac'],
};

class RowError extends Error {
  constructor(
    readonly problem: RowProblem,
    readonly value = '',
  ) {
    super(`${problem}: "${value}"`);
  }
}

/** Returns null for an empty cell, and throws `problem` for one that `parse` cannot read. */
function parseCell<Value>(
  text: string | undefined,
  problem: RowProblem,
  parse: (text: string) => Value | null,
): Value | null {
  if (!text) return null;
  const value = parse(text);
  if (value === null) throw new RowError(problem, text);
  return value;
}

function parseModel(cells: Cells, plate: string): VehiclePreset {
  const model = [cells.make, cells.model].filter(Boolean).join(' ') || (cells.label ?? '');
  // Some sheets give the fuel under "Type", and others the body.
  const kindFromType = parseKind(cells.body ?? '');
  const statedKind = parseCell(cells.fuel, 'bad_fuel', parseKind) ?? kindFromType;
  const preset = findPreset(model, statedKind);
  const kind = statedKind ?? preset?.kind ?? model.split(' ').map(parseKind).find(Boolean);
  if (!kind) throw new RowError('bad_fuel');

  const statedBody = kindFromType
    ? parseBody(cells.body ?? '')
    : parseCell(cells.body, 'bad_body', parseBody);
  const body = statedBody ?? preset?.body ?? 'car';
  const label = (cells.label || model || plate).slice(0, LONGEST_VEHICLE_LABEL).trim();
  if (preset) return { ...preset, label, body };
  return {
    ...plainVehicle(label, kind, body),
    connectorTypes: kind === 'ev' ? defaultPlugs[body] : [],
  };
}

function parseDriver({ driverPhone, driverName }: Cells, members: FleetMember[]): string | null {
  const driver = driverPhone ?? driverName ?? '';
  if (isAllDriversLabel(driver)) return null;
  return parseCell(driver, 'unknown_driver', (text) => findMemberId(text, members));
}

function parseVehicle(row: SheetRow, members: FleetMember[]): FleetVehicleDetails {
  const { cells } = row;
  if (row.hasExtraCells) throw new RowError('extra_cells', cells.plate);
  const plate = parseCell(cells.plate, 'bad_plate', parseSheetPlate);
  if (!plate) throw new RowError('bad_plate');

  const vehicle: FleetVehicleDetails = {
    ...parseModel(cells, plate),
    plate,
    tankCapacity: null,
    memberId: parseDriver(cells, members),
  };
  if (vehicle.kind !== 'ev') {
    const parseTank = (text: string) => parseCapacity(text, tankCapacityRange);
    vehicle.tankCapacity = parseCell(cells.tank, 'bad_capacity', parseTank);
  }
  if (mayPlugIn(vehicle.kind)) {
    const parseBattery = (text: string) => parseCapacity(text, vehicleRanges.batteryKwh);
    vehicle.batteryKwh =
      parseCell(cells.battery, 'bad_capacity', parseBattery) ?? vehicle.batteryKwh;
    vehicle.connectorTypes =
      parseCell(cells.connectors, 'bad_connector', parsePlugs) ?? vehicle.connectorTypes;
  }
  return vehicle;
}

/** Reads a CSV file or pasted cells. Throws a `Refusal` if the text is no table of vehicles. */
export function parseVehicleSheet(
  text: string,
  fleet: { members: FleetMember[]; plates: string[] },
): VehicleSheet {
  const sheet: VehicleSheet = { vehicles: [], rejectedRows: [] };
  const knownPlates = new Set(fleet.plates);
  for (const row of parseSheetTable(text)) {
    try {
      const vehicle = parseVehicle(row, fleet.members);
      if (knownPlates.has(vehicle.plate)) throw new RowError('repeated_plate', vehicle.plate);
      knownPlates.add(vehicle.plate);
      sheet.vehicles.push(vehicle);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const { problem, value } = error;
      sheet.rejectedRows.push({ rowNumber: row.rowNumber, problem, value });
    }
  }
  return sheet;
}
