import FlatQueue from 'flatqueue';
import { centreOf, distanceToBoundsKm, overlaps, type Bounds, type Position } from '../geo';
import { mapPolicy } from '../policy';
import { quartersOf, ROOT, tileBounds, type TileKey } from './grid';
import type { Outline } from './outline';

/** Tiles of pins, nearest first. */
export function nearestLeaves(
  outline: Outline,
  from: Position,
  count: number,
  withinKm = Infinity,
): TileKey[] {
  const leaves: TileKey[] = [];
  const queue = new FlatQueue<TileKey>();
  queue.push(ROOT, 0);
  for (let key = queue.pop(); key !== undefined && leaves.length < count; key = queue.pop()) {
    if (outline.has(key) && outline.get(key) !== 'branch') leaves.push(key);
    for (const quarter of quartersOf(key).filter((each) => outline.has(each))) {
      const km = distanceToBoundsKm(from, tileBounds(quarter));
      if (km <= withinKm) queue.push(quarter, km);
    }
  }
  return leaves;
}

/** The leaves at or below `key` that overlap `view` and hold a partner's station. */
function listPartnerLeaves(outline: Outline, view: Bounds, key: TileKey = ROOT): TileKey[] {
  const type = outline.get(key);
  if (!type || type === 'leaf' || !overlaps(view, tileBounds(key))) return [];
  if (type === 'partnerLeaf') return [key];
  return quartersOf(key).flatMap((quarter) => listPartnerLeaves(outline, view, quarter));
}

export interface ViewPlan {
  /** They cover every station in the view once. */
  drawn: TileKey[];
  /** The drawn tiles, and the tiles of pins nearest the middle, which may lie under a drawn one. */
  all: TileKey[];
}

/**
 * Starts from the root, and swaps a branch for its quarters in view for as long as the budget of
 * reads allows: the largest first, and of equals the one nearest the middle.
 */
export function planView(outline: Outline, view: Bounds): ViewPlan {
  const middle = centreOf(view);
  const inView = (key: TileKey) => outline.has(key) && overlaps(view, tileBounds(key));
  const away = (key: TileKey) => distanceToBoundsKm(middle, tileBounds(key));
  const partnerLeaves = listPartnerLeaves(outline, view)
    .map((key) => ({ key, km: away(key) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, mapPolicy.partnerTiles)
    .map(({ key }) => key);
  const near = [...nearestLeaves(outline, middle, mapPolicy.nearTiles), ...partnerLeaves];
  const planOf = (drawn: TileKey[]) => ({ drawn, all: [...new Set([...drawn, ...near])] });

  function refine(plan: ViewPlan): ViewPlan {
    const finer = plan.drawn
      .filter((key) => outline.get(key) === 'branch')
      .sort((a, b) => a.length - b.length || away(a) - away(b))
      .map((branch) =>
        planOf(
          plan.drawn.flatMap((key) => (key === branch ? quartersOf(key).filter(inView) : key)),
        ),
      )
      .find(({ all }) => all.length <= mapPolicy.tilesPerView);
    return finer ? refine(finer) : plan;
  }

  return refine(planOf([ROOT].filter(inView)));
}
