import type { Bounds, LatLon } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import type { ComponentType, ReactNode, Ref } from "react";

export interface CameraHandle {
  showBounds(bounds: Bounds): void;
}

export interface SurfaceProps {
  ref: Ref<CameraHandle>;
  initialBounds: Bounds;
  colors: { sea: string; land: string };
  onMoveStart(): void;
  /** Called when the map comes to rest. A view across the antimeridian starts west of −180°. */
  onSettle(viewport: Viewport): void;
  /** Called for any tap that does not land on a marker with its own `onPress`. */
  onPress(point: LatLon): void;
  onLongPress(point: LatLon): void;
  children: ReactNode;
}

/** An image under every other shape. Its rows are evenly spaced in Mercator, north first. */
export interface MapImageProps {
  uri: string;
  bounds: Bounds;
}

export interface MapLineProps {
  points: readonly LatLon[];
  color: string;
  width: number;
  dashed?: boolean;
  zIndex: number;
}

export interface MapPolygonProps {
  points: readonly LatLon[];
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  zIndex: number;
}

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** A view pinned to a point, over every line and polygon whatever their z-indexes. */
export interface MapMarkerProps {
  point: LatLon;
  /** For screen readers. */
  label: string;
  /** The spot of the children that sits on the point, as shares of their size. The center by default. */
  anchor?: { x: number; y: number };
  zIndex: number;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(point: LatLon): void;
  children: ReactNode;
}

/** All that the app needs of a base map. */
export interface MapPrimitives {
  Surface: ComponentType<SurfaceProps>;
  Image: ComponentType<MapImageProps>;
  Line: ComponentType<MapLineProps>;
  Polygon: ComponentType<MapPolygonProps>;
  Marker: ComponentType<MapMarkerProps>;
}
