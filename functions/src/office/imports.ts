import { officePolicy } from '@urjapath/domain/policy';
import type { importRequests, ParsedInputOf } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import { importList, previewImport } from '../lists/import';
import { readStationList } from '../lists/read';
import { runLogged } from './audit';

function parseListFile({
  fileBase64,
  kind,
  fuel,
  encoding,
  columns,
}: ParsedInputOf<'staff.list.preview'>) {
  return readStationList(Buffer.from(fileBase64, 'base64'), { kind, fuel, encoding, columns });
}

function takeSample<Item>(all: Item[]) {
  return { count: all.length, first: all.slice(0, officePolicy.previewRows) };
}

export const importHandlers: Handlers<keyof typeof importRequests> = {
  async 'staff.list.preview'({ server }, file) {
    const list = await parseListFile(file);
    return {
      ...(await previewImport(server, list)),
      rows: list.rows,
      sites: takeSample(list.sites).first,
      skipped: takeSample(list.skipped),
      doubts: takeSample(list.doubts),
      unreadSheets: list.unreadSheets,
    };
  },

  async 'staff.list.import'(call, file) {
    const list = await parseListFile(file);
    return runLogged(call, () => importList(call.server, list));
  },
};
