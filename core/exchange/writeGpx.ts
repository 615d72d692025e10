import XMLBuilder from "fast-xml-builder";
import type { MarkPoint, Marks } from "./marks";

/** Marks the track that stands for a zone, so that it reads back as one. */
export const ZONE_TYPE = "Blueseam zone";

/** Characters that XML cannot hold, even escaped. */
const NOT_XML = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

const builder = new XMLBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

const text = (value?: string) => value?.replace(NOT_XML, "") || undefined;

// GPX fixes the order of a point's elements.
const pointOf = ({ lat, lon, time, name, note }: MarkPoint) => ({
  "@_lat": lat.toFixed(6),
  "@_lon": lon.toFixed(6),
  time: time === undefined ? undefined : new Date(time).toISOString(),
  name: text(name),
  desc: text(note),
});

/** Writes GPX 1.1. The format has no areas, so a zone becomes a track around its edge. */
export function writeGpx({
  waypoints = [],
  routes = [],
  tracks = [],
  zones = [],
}: Partial<Marks>): string {
  const outlines = zones.map(({ name, polygon }) => ({
    name,
    type: ZONE_TYPE,
    segments: [[...polygon, polygon[0]]],
  }));
  return builder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Blueseam",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      wpt: waypoints.map(pointOf),
      rte: routes.map(({ name, note, points }) => ({
        name: text(name),
        desc: text(note),
        rtept: points.map(pointOf),
      })),
      trk: [...tracks, ...outlines].map((track) => ({
        name: text(track.name),
        type: "type" in track ? track.type : undefined,
        trkseg: track.segments.map((points) => ({ trkpt: points.map(pointOf) })),
      })),
    },
  });
}
