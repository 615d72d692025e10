import { useClearBand } from "@/map/following";
import { useOpenPanel } from "@/map/panels";
import { useIsAtHelm } from "@/steering";
import { Messages } from "@/ui/Messages";
import { SPACE, TOUCH } from "@/ui/theme";

/** The height of a toast and, under it, the Last fish button. */
const TOAST_RISE = TOUCH.control + SPACE.sm + TOUCH.least;

/** The map's toasts. At the helm they keep off the instruments, if the chart has room for them. */
export function MapMessages() {
  const [band, isAtHelm, panel] = [useClearBand(), useIsAtHelm(), useOpenPanel()];
  const hasRoom = isAtHelm && panel === null && band && band.bottom - band.top >= TOAST_RISE;
  return <Messages top={hasRoom ? band.bottom - TOAST_RISE : undefined} />;
}
