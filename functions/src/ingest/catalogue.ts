import { isNewer, partyOf, tidy, type Sender, type Skip } from '@urjapath/domain/locations';
import { objectKey, readFields, readText, type Fields } from '@urjapath/domain/ocpi';
import { ingestPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import type { Collection } from '../core/collection';
import { digest } from '../core/ids';
import type { Work } from '../core/work';
import type { SourceRecord } from './records';

/** The digest of an object that its network has dropped. */
export const GONE = 'gone';

/** One object, read. */
export interface Item<Content> extends Pick<SourceRecord, 'id' | 'json' | 'digest'> {
  /** What drivers are shown, or the reason why nothing. */
  content: Content | string;
  /** Roughly the characters that storing it writes. */
  size: number;
}

export interface Change<Content, Doc> {
  before: Doc | null;
  record: SourceRecord;
  content: Content | string;
}

/** What differs between locations and tariffs. Pulling, pushing and retiring are the same. */
export interface Catalogue<Content extends object, Doc extends SourceRecord> {
  module: 'locations' | 'tariffs';
  sources: Collection<Doc>;
  read(source: Fields, sender: Sender, now: Instant): Content | string;
  /** Stores the records, and brings the public documents into line. */
  apply(work: Work, changes: Change<Content, Doc>[]): Promise<void>;
}

type Reader<Content extends object> = Pick<Catalogue<Content, SourceRecord>, 'read'>;

export function goneItem(id: string): Item<never> {
  return { id, json: null, digest: GONE, content: GONE, size: 0 };
}

export function sourceOf(held: Pick<SourceRecord, 'json'> | null): Fields | undefined {
  return held?.json ? (JSON.parse(held.json) as Fields) : undefined;
}

function keyOf(source: Fields, sender: Sender): string {
  return objectKey(sender.id, partyOf(source, sender), readText(source.id) ?? '');
}

export function readItem<Content extends object>(
  reader: Reader<Content>,
  source: Fields,
  sender: Sender,
  now: Instant,
): Item<Content> {
  const whole = JSON.stringify(source);
  const fits = whole.length <= ingestPolicy.maxObjectCharacters;
  const json = fits ? whole : JSON.stringify({ id: readText(source.id) });
  const content = fits ? reader.read(source, sender, now) : 'too_large';
  // Some networks stamp every reply with the present time, which is no change. The content counts
  // too, since the same status can mean something else once a site has opened.
  const meaning = json.replace(/"last_updated":"[^"]*"/g, '') + JSON.stringify(content);
  const id = keyOf(source, sender);
  return { id, json, content, digest: digest(meaning).slice(0, 16), size: meaning.length };
}

/** Every object ends as an item with content, or among the skipped. */
export function readPage<Content extends object>(
  reader: Reader<Content>,
  objects: unknown[],
  sender: Sender,
  now: Instant,
): { items: Item<Content>[]; skipped: Skip[] } {
  const skipped: Skip[] = [];
  const latest = new Map<string, Fields>();
  for (const object of objects) {
    const source = tidy(readFields(object));
    const sourceId = readText(source.id);
    if (!sourceId) {
      skipped.push({ sourceId, reason: 'no_id' });
      continue;
    }
    const id = keyOf(source, sender);
    const twin = latest.get(id);
    if (twin) skipped.push({ sourceId, reason: 'duplicate' });
    if (!twin || isNewer(source, twin, now)) latest.set(id, source);
  }
  const items = [...latest.values()].map((source) => {
    const item = readItem(reader, source, sender, now);
    if (typeof item.content === 'string') {
      skipped.push({ sourceId: readText(source.id), reason: item.content });
    }
    return item;
  });
  return { items, skipped };
}
