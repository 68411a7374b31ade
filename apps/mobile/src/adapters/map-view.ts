import type { Bounds, Position } from '@urjapath/domain/geo';
import type { SiteStatus } from '@urjapath/domain/stations';
import type { ComponentType } from 'react';

/** A station's status, or what else a teardrop stands for. Each has its own colour and symbol. */
export type MarkerLook =
  SiteStatus | 'origin' | 'destination' | 'stop' | 'place' | 'crew' | 'bike' | 'car';

export type MarkerKind = 'fast' | 'slow' | 'swap' | 'hub' | 'fuel';

export interface MapMarker extends Position {
  id: string;
  look: MarkerLook;
  /** For a `look` that is a status: the symbol shows the kind, and a badge the status. */
  kind?: MarkerKind;
  /** Drawn larger, with a halo, above the others. */
  chosen?: boolean;
  /** A word or two beneath the pin. */
  caption?: string;
}

interface MapCluster extends Position {
  id: string;
  count: number;
  /** Only then is it green. */
  isUsable: boolean;
}

/** Zoom is Mapbox's: the world is 512 × 2^zoom dp wide. */
export type Camera = { centre: Position; zoom?: number } | { bounds: Bounds };

export interface Viewport {
  bounds: Bounds;
  centre: Position;
  zoom: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** Names the map for screen readers. */
  label: string;
  scheme: 'light' | 'dark';
  /** The map moves whenever this is a new object. In between, the user moves it freely. */
  camera: Camera;
  /** How much of the map lies under floating controls. The camera aims at the rest. */
  covered?: { top: number; bottom: number };
  markers?: MapMarker[];
  clusters?: MapCluster[];
  route?: Position[];
  userPosition?: Position | null;
  /** Called once the map has loaded, and whenever it comes to rest. */
  onViewport?(viewport: Viewport): void;
  onMarkerPress?(id: string): void;
  onClusterPress?(id: string): void;
  /** A press on the map itself, as when placing a pin by hand. */
  onPress?(position: Position): void;
}

export type MapView = ComponentType<MapViewProps>;
