import { boundsContain, type LatLon } from "../geo";
import type { Country } from "./legalSchemas";

/** As in "Canadian waters". */
export const NATIONALITIES: Record<Country, string> = {
  US: "US",
  CA: "Canadian",
  MX: "Mexican",
  CU: "Cuban",
  BS: "Bahamian",
};

/** The US waters whose closures come from different rule books. The first that holds a point applies. */
const US_WATERS = [
  {
    name: "Puget Sound and the Strait of Juan de Fuca",
    isOuterCoast: false,
    boxes: [
      { south: 47, west: -123.3, north: 49.1, east: -122 },
      { south: 48.05, west: -124.6, north: 49.1, east: -122 },
      { south: 48.36, west: -124.72, north: 49.1, east: -122 },
    ],
  },
  {
    name: "the Washington coast",
    isOuterCoast: true,
    boxes: [{ south: 46.25, west: -130, north: 49, east: -123 }],
  },
  {
    name: "Oregon waters",
    isOuterCoast: true,
    boxes: [{ south: 42, west: -130, north: 46.25, east: -122 }],
  },
  {
    name: "California waters",
    isOuterCoast: true,
    boxes: [{ south: 30, west: -130, north: 42, east: -117 }],
  },
];

/** The named waters in which a point lies. Fathom lines apply only on the US outer coast. */
export function watersAt(
  point: LatLon,
  country: Country,
): { name: string; isOuterCoast: boolean } | null {
  if (country !== "US") return { name: `${NATIONALITIES[country]} waters`, isOuterCoast: false };
  return US_WATERS.find(({ boxes }) => boxes.some((box) => boundsContain(box, point))) ?? null;
}
