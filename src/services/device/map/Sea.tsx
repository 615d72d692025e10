import { memo } from "react";
import { Platform } from "react-native";
import { plainImageUri } from "./plainImage";
import { FillSlot } from "./slots";

/** What the bundled shoreline covers. Beyond it only Google knows the land. */
const CHARTED = { south: 7, west: -180, north: 75, east: -50 };
const CORNERS = [
  { lat: CHARTED.south, lon: CHARTED.west },
  { lat: CHARTED.south, lon: CHARTED.east },
  { lat: CHARTED.north, lon: CHARTED.east },
  { lat: CHARTED.north, lon: CHARTED.west },
];
const UNDER_THE_IMAGE = -2;

/**
 * The water under everything else. Google's style colors only its tiles, and at sea there are none.
 * As published, the library passes on no z-index for a polygon on Android or for an image on iOS.
 */
export const Sea = memo(function Sea({ color }: { color: string }) {
  return Platform.OS === "android" ? (
    <FillSlot kind="image" uri={plainImageUri(color)} bounds={CHARTED} zIndex={UNDER_THE_IMAGE} />
  ) : (
    <FillSlot kind="polygon" fill={color} points={CORNERS} zIndex={UNDER_THE_IMAGE} />
  );
});
