import { groupBy } from '@urjapath/domain/groups';
import { getSearchEntry, type EntryChange } from '@urjapath/domain/search';
import { decodeTile, pathOf, type PinEdit } from '@urjapath/domain/tiles';
import { isDeepStrictEqual } from 'node:util';

/**
 * The stations that came onto the map, left it, moved or were renamed. `contents` are the tiles
 * that the edits touch, as they were before.
 */
export function siteChanges(contents: string[], edits: PinEdit[]): EntryChange[] {
  const pins = contents.flatMap((content) => decodeTile(content).pins);
  const before = groupBy(pins, ({ id }) => id);
  return edits.flatMap(({ id, path, pin }) => {
    const old = before.get(id)?.find((each) => pathOf(each) === path);
    if (!pin) return old ? { entry: getSearchEntry(old), gone: true } : [];
    return old && isDeepStrictEqual(getSearchEntry(old), getSearchEntry(pin))
      ? []
      : { entry: getSearchEntry(pin), gone: false };
  });
}
