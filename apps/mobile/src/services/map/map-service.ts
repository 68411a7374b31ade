import type { Bounds } from '@urjapath/domain/geo';
import type { Pin } from '@urjapath/domain/pins';
import { mapPolicy } from '@urjapath/domain/policy';
import { modes, type Mode } from '@urjapath/domain/stations';
import {
  EMPTY_OUTLINE,
  outlineId,
  planView,
  tileId,
  type Cell,
  type TileDocument,
  type ViewPlan,
} from '@urjapath/domain/tiles';
import type { Instant } from '@urjapath/domain/time';
import { bestKnown, knownOutline, knownPins, pinsOf } from './known-tiles';
import { createTileCache, type TileShelf } from './tile-cache';

/** Tiles arrive in a burst, and the screen is drawn once for all that come within this many ms. */
const BURST = 60;

export interface MapSources {
  /** Reports a document now and at each change, until the returned function is called. */
  watch(
    path: string,
    listener: { onData(doc: TileDocument | null): void; onDrop(): void },
  ): () => void;
  now(): Instant;
  shelf?: TileShelf;
}

type ReadTile = (path: string) => Promise<TileDocument | null>;

export interface MapContent {
  layer: Mode | null;
  /** With `cells`, these stand for each station in view once. Both reach past the view's edges. */
  pins: Pin[];
  cells: Cell[];
  /** `pins`, and the stations nearest the middle, even where a cell counts them. */
  nearby: Pin[];
  /** `stale`: the server did not give some of the view, and what was saved is shown in its place. */
  state: 'loading' | 'live' | 'stale';
  /** Whether anything of this layer is on the phone. */
  saved: boolean;
}

export const noContent: MapContent = {
  layer: null,
  pins: [],
  cells: [],
  nearby: [],
  state: 'loading',
  saved: false,
};

interface Watch {
  state: MapContent['state'];
  stop?: () => void;
  /** Set while the tile is off screen. */
  release?: ReturnType<typeof setTimeout>;
}

/** Keeps the tiles of one view live. It needs neither React Native nor Firebase. */
export function createMapService({ watch, now, shelf }: MapSources) {
  const cache = createTileCache(shelf);
  /** In order of use, oldest first. */
  const watches = new Map<string, Watch>();
  const listeners = new Set<() => void>();
  let view: { layer: Mode; bounds: Bounds } | null = null;
  let plan: ViewPlan = { drawn: [], all: [] };
  let needed: string[] = [];
  let online = true;
  let content = noContent;
  let pending: ReturnType<typeof setTimeout> | undefined;

  function stateOfView(): MapContent['state'] {
    if (!online) return 'stale';
    const states = needed.map((id) => watches.get(id)?.state);
    return states.includes('stale') ? 'stale' : states.includes('loading') ? 'loading' : 'live';
  }

  function publish(state = stateOfView()): void {
    clearTimeout(pending);
    pending = undefined;
    if (!view) return;
    const { layer } = view;
    const drawn = plan.drawn.flatMap((key) => bestKnown(cache, layer, key));
    content = {
      layer,
      pins: pinsOf(drawn),
      cells: drawn.flatMap((tile) => tile.cells),
      nearby: pinsOf(plan.all.flatMap((key) => bestKnown(cache, layer, key))),
      state,
      saved: hasOutline(layer),
    };
    listeners.forEach((listener) => listener());
  }

  function end(id: string): void {
    clearTimeout(watches.get(id)?.release);
    watches.get(id)?.stop?.();
    watches.delete(id);
  }

  const endAll = () => [...watches.keys()].forEach(end);
  const inUse = (id: string) => needed.includes(id) || modes.map(outlineId).includes(id);

  /** An empty response never replaces what was saved. A tile that is really gone leaves the outline. */
  function saveTile(id: string, doc: TileDocument | null): boolean {
    if (!doc || doc.content === EMPTY_OUTLINE) return false;
    cache.put({ id, content: doc.content, savedAt: now() }, inUse).forEach(end);
    return true;
  }

  function receive(id: string, entry: Watch, doc: TileDocument | null): void {
    entry.state = saveTile(id, doc) || !cache.get(id) ? 'live' : 'stale';
    if (view && id === outlineId(view.layer)) follow();
  }

  function begin(id: string, entry: Watch): void {
    function changed(): void {
      if (!needed.includes(id)) return;
      if (stateOfView() === 'live') publish();
      else pending ??= setTimeout(publish, BURST);
    }
    entry.stop = watch(`tiles/${id}`, {
      onData(doc) {
        receive(id, entry, doc);
        changed();
      },
      onDrop() {
        entry.state = 'stale';
        if (needed.includes(id)) changed();
        else end(id);
      },
    });
  }

  /** Watches what the view needs, and lets the rest go after a while. */
  function follow(): void {
    needed = [];
    if (view) {
      const { layer, bounds } = view;
      plan = planView(knownOutline(cache, layer), bounds);
      needed = [outlineId(layer), ...plan.all.map((key) => tileId(layer, key))];
    }
    needed.forEach(cache.touch);
    if (!online) return endAll();
    for (const id of needed) {
      const entry = watches.get(id) ?? { state: 'loading' };
      const running = watches.delete(id);
      watches.set(id, entry);
      clearTimeout(entry.release);
      entry.release = undefined;
      if (!running) begin(id, entry);
    }
    for (const [id, entry] of watches) {
      if (needed.includes(id)) continue;
      if (watches.size > mapPolicy.watchedTiles || entry.state === 'stale') end(id);
      else entry.release ??= setTimeout(() => end(id), mapPolicy.watchAfterLeaving);
    }
  }

  function redraw(): void {
    follow();
    publish();
  }

  function show(layer: Mode, bounds: Bounds): void {
    view = { layer, bounds };
    redraw();
  }

  function hide(): void {
    view = null;
    redraw();
  }

  const hasOutline = (layer: Mode) => cache.get(outlineId(layer)) !== undefined;

  async function fetchMissing(ids: string[], readTile: ReadTile): Promise<void> {
    async function fetchTile(id: string): Promise<void> {
      const doc = await readTile(`tiles/${id}`);
      // A listener may have delivered a newer version meanwhile.
      if (!cache.get(id)) saveTile(id, doc);
    }
    await Promise.allSettled(ids.filter((id) => !cache.get(id)).map(fetchTile));
    if (view) redraw();
  }

  /** Saves a view's missing tiles without listening. The outline loads while `bounds` resolves. */
  async function prefetch(layer: Mode, bounds: Promise<Bounds>, readTile: ReadTile) {
    await fetchMissing([outlineId(layer)], readTile);
    const { all } = planView(knownOutline(cache, layer), await bounds);
    // Once the map is on screen, its listeners read the same tiles.
    if (!view)
      await fetchMissing(
        all.map((key) => tileId(layer, key)),
        readTile,
      );
  }

  /** Publishes a view's saved tiles, so that the map screen's first render has them. */
  function showSaved(layer: Mode, bounds: Bounds): void {
    if (view) return;
    view = { layer, bounds };
    plan = planView(knownOutline(cache, layer), bounds);
    publish('loading');
    hide();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    /** Settles once the saved tiles are back in memory. */
    restored: cache.restore().then(redraw),
    show,
    hide,
    hasOutline,
    prefetch,
    showSaved,
    subscribe,
    current: () => content,
    /** Every station of a layer that is on the phone. */
    knownPins: (layer: Mode) => knownPins(cache, layer),

    /** Shows a view, and waits until the server has given it or failed to. */
    load(layer: Mode, bounds: Bounds): Promise<MapContent> {
      return new Promise((resolve) => {
        const stop = subscribe(() => {
          if (content.state === 'loading') return;
          stop();
          resolve(content);
        });
        show(layer, bounds);
      });
    },

    /** With no connection nothing is watched, and views are drawn from what was saved. */
    setOnline(connected: boolean): void {
      online = connected;
      redraw();
    },

    retry(): void {
      needed.filter((id) => watches.get(id)?.state === 'stale').forEach(end);
      redraw();
    },

    close(): void {
      hide();
      endAll();
    },
  };
}
