import { portsOf } from "@/chart/coverage";
import { SeaPicture } from "@/picture/components/SeaPicture";
import { pictureArea } from "@/picture/view";
import { usePalette } from "@/ui/theme";
import { portById } from "@core/chart";
import { type Region, REGIONS } from "@core/geo/regions";

/** The least width in degrees of longitude, so that a region with one port still shows its coast. */
const LEAST_WIDTH = 8;

/** A chart of a region's ports or, with no region, of each one's default port. */
export function CoastPicture({ region }: { region?: Region }) {
  const ports = region
    ? portsOf(region)
    : REGIONS.flatMap(({ defaultPortId }) => portById(defaultPortId) ?? []);
  return (
    <SeaPicture
      label={region ? `${region.name}, with its ports` : "The regions"}
      area={pictureArea(ports, LEAST_WIDTH)}
      dots={[{ points: ports, color: usePalette().accent }]}
    />
  );
}
