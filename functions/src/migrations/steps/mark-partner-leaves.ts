import { modes } from '@urjapath/domain/stations';
import { decodeOutline, encodeOutline, leafOf, outlineId, pathOf } from '@urjapath/domain/tiles';
import { layerPins } from '../../tiles/pins';
import { tiles, type StoredTile } from '../../tiles/records';
import type { MigrationStep } from '../step';

/** Release 1.0.0's outlines do not say which leaves hold a partner's station. */
export const markPartnerLeaves: MigrationStep<StoredTile> = {
  id: 'mark-partner-leaves',
  collection: tiles,
  pageSize: 50,
  async migrate(work, document) {
    const layer = modes.find((mode) => document.id === outlineId(mode));
    if (!layer) return;
    const outline = decodeOutline(document.content);
    for (const pin of await layerPins(work.server.db, layer)) {
      if (!pin.listed) outline.set(leafOf(outline, pathOf(pin)), 'partnerLeaf');
    }
    const content = encodeOutline(outline);
    if (content !== document.content)
      work.put(tiles, { ...document, content, writtenAt: work.now });
  },
};
