export { arrange, dpPerDegree, zoomToOpen } from './arrange';
export { countIn, type Cell } from './cells';
export { decodeTile, encodeTile, type Tile } from './content';
export { outlineId, pathOf, tileBounds, tileId, type TileDocument, type TileKey } from './grid';
export {
  decodeOutline,
  EMPTY_OUTLINE,
  encodeOutline,
  leafOf,
  listLeaves,
  type Outline,
} from './outline';
export { patchTiles, type PinEdit } from './patch';
export { nearestLeaves, planView, type ViewPlan } from './plan';
export { pinRow, readPin, type PinRow } from './rows';
