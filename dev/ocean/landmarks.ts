import type { LatLon } from "@core/geo";

// What tests can count on in the sample ocean.

export const SAMPLE_SOURCE = "Sample data";

/** Cloudless in every pass, with a value in every layer that the depth allows. */
export const CLEAR_WATER: LatLon = { lat: 46.72, lon: -124.95 };
/** Cloudless too, and warm, blue and deep enough for albacore. */
export const TUNA_WATER: LatLon = { lat: 46.5, lon: -125.05 };
/** Under cloud in every pass of temperature and color. */
export const CLOUD_GAP: LatLon = { lat: 47.2, lon: -125.9 };
/** The heart of a thunderstorm as the stack starts. Others follow it on the same track. */
export const STORM: LatLon = { lat: 47.1, lon: -124.85 };

/**
 * When the wind blows hard, in hours after the start. Before and after, the weather is fishable.
 */
export const BLOW_HOURS = { start: 48, peak: 60, end: 72 };
/** The middle of the fresh northwesterly that follows the blow, and of the calm after that. */
export const OUTLOOK_HOURS = { fresh: 92, calm: 132 };
/** The ages of the satellite passes at the start, in hours, oldest first. */
export const PASS_AGES = { sst: [33, 21, 9], color: [38, 14], seaHeight: [30] };
