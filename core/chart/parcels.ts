import { once } from "es-toolkit/function";
import type { Bounds } from "../geo";
import { type Path, unpackPaths } from "./paths";

/** What is known of a parcel before its text is read. */
export interface ParcelHeading {
  bounds: Bounds;
  /** The longer side of its largest path, in degrees of longitude on the map. */
  extent: number;
}

/** The heading of one stretch of the mainland's shore. It ends where the next begins. */
export interface CoastHeading extends ParcelHeading {
  /** A few of its points, laid flat, with both ends. They serve from afar. */
  sketch: number[];
}

/** Paths that lie near each other, and are read together when a view or a question reaches them. */
export type Parcel<Heading = ParcelHeading> = Heading & { paths(): Path[] };

export interface Land {
  mainland: Parcel<CoastHeading>[];
  islands: Parcel[];
}

export function openParcel<Heading>(heading: Heading, readText: () => string): Parcel<Heading> {
  return { ...heading, paths: once(() => unpackPaths(readText())) };
}
