import { once } from "es-toolkit/function";
import { type Bounds, boundsOverlap, type LatLon } from "../geo";
import { OUTLINE_FILES } from "./data/files";
import paragraphs from "./data/license.json";
import index from "./data/outlines.json";
import { type Land, openParcel, type ParcelHeading } from "./parcels";
import { FULL_DETAIL_ZOOM, OVERVIEW_ZOOM, pointsOf } from "./paths";
import { shorelineOf } from "./shoreline";

/** One line of equal depth. The deeper water is on its right. */
export interface Contour {
  fathoms: number;
  points: LatLon[];
}

function openParcels<Entry extends ParcelHeading & { file: string; at: number }>(entries: Entry[]) {
  return entries.map((entry) => openParcel(entry, () => OUTLINE_FILES[entry.file]()[entry.at]));
}

function byZoom<Packed, Opened>(
  packed: { detail: Packed; overview: Packed },
  open: (packed: Packed) => Opened,
) {
  const detail = once(() => open(packed.detail));
  const overview = once(() => open(packed.overview));
  return (zoom: number) => (zoom > OVERVIEW_ZOOM ? detail() : overview());
}

export const landAt = byZoom(index.land, ({ mainland, islands }): Land => ({
  mainland: openParcels(mainland),
  islands: openParcels(islands),
}));

export const DEPTH_LEVELS = index.contours.map(({ fathoms, ...packed }) => ({
  fathoms,
  parcelsAt: byZoom(packed, openParcels),
}));

const [detailed, outlined] = [FULL_DETAIL_ZOOM, OVERVIEW_ZOOM].map((zoom) =>
  shorelineOf(() => landAt(zoom)),
);
export const { isAtSea, seaMask, crossesLand } = detailed;

/** The shore as it is drawn at a zoom, for display only. A wide view then decodes no detail. */
export const drawnShoreAt = (zoom: number) => (zoom > OVERVIEW_ZOOM ? detailed : outlined);

/** Every contour that reaches an area, whole and in full detail, shallowest first. */
export function depthContours(area: Bounds): Contour[] {
  const reachesArea = ({ bounds }: { bounds: Bounds }) => boundsOverlap(bounds, area);
  return DEPTH_LEVELS.flatMap(({ fathoms, parcelsAt }) =>
    parcelsAt(FULL_DETAIL_ZOOM)
      .filter(reachesArea)
      .flatMap((parcel) => parcel.paths().filter(reachesArea))
      .map(({ runs }) => ({ fathoms, points: pointsOf(runs, FULL_DETAIL_ZOOM) })),
  );
}

/** The shoreline's license, by paragraph. Its terms require the text to ship with the app. */
export function shorelineLicense(): string[] {
  return paragraphs;
}
