import type { Port } from "@core/chart";
import type { Alert, BarReport, Buoy, BuoyReadings, ZoneForecast } from "@core/conditions";
import type { CurrentEvent, TideTable } from "@core/conditions/tides";
import type { LatLon } from "@core/geo";
import type { Region } from "@core/geo/regions";
import type { Span } from "@core/time";

export interface TideStation {
  id: string;
  /** False for a subordinate station, which has only highs and lows. */
  hasCurve: boolean;
}

export interface MarineZone {
  /** Such as "PZZ156". The first two letters name its area. */
  id: string;
  name: string;
  /** "offshore" begins at about 60 nm, and off Mexico at the shore. */
  kind: "coastal" | "offshore" | "bar";
  /** The forecast office that writes for it, where a look-up named one. */
  office?: string;
}

export type ListedBuoy = Buoy & { position: LatLon };

interface Feed {
  /** The name that users see beside the data. */
  source: string;
}

export type TideHeights = Pick<TideTable, "extremes" | "curve" | "station">;

export interface TideFeed extends Feed {
  predict(station: TideStation, span: Span): Promise<TideHeights>;
  predictCurrents(stationId: string, span: Span): Promise<CurrentEvent[]>;
}

/** Predictions that need no network: for when the feed fails, and for ports that it does not cover. */
export interface HarmonicTides extends Omit<TideFeed, "predict"> {
  /** Null for a port with no station near it that may be used. */
  predict(port: Port, span: Span): Promise<TideHeights | null>;
}

export interface WeatherFeed extends Feed {
  /** Every alert in force in a marine area, such as "PZ" for the West Coast. */
  alerts(area: string): Promise<Alert[]>;
  /** The marine zone at a point. Null on land and outside US waters. */
  zoneAt(point: LatLon): Promise<MarineZone | null>;
  /** A zone's forecast. The region names the bulletins that may hold it. */
  forecast(zone: MarineZone, region: Region): Promise<ZoneForecast>;
}

export interface BarFeed extends Feed {
  /** The latest report of every bar. Each report's name is the start of a port's `bar`. */
  reports(): Promise<BarReport[]>;
}

export interface BuoyFeed extends Feed {
  /** Every reporting buoy with its last row, which often lacks the waves. */
  list(): Promise<ListedBuoy[]>;
  readings(station: string): Promise<BuoyReadings>;
  /** Each buoy's name, by its number. */
  names(): Promise<Record<string, string>>;
}

/** The feeds behind the marine conditions. Each call rejects when its feed fails. */
export interface ConditionsServices {
  tides: TideFeed;
  harmonics: HarmonicTides;
  weather: WeatherFeed;
  bars: BarFeed;
  buoys: BuoyFeed;
}
