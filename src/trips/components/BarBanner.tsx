import { BarCard } from "@/conditions/components/BarCard";
import { useBar } from "@/conditions/hooks/useBar";
import { MapStatus } from "@/map/components/MapStatus";
import { useUnits } from "@/preferences";
import { useNow } from "@/services/useNow";
import { useIsBoatOut, useTripUnderWay } from "@/trips/underWay";
import { Dialog } from "@/ui/Dialog";
import type { Port } from "@core/chart";
import { knownPort, nameBar } from "@core/trips/planner";
import {
  currentFigures,
  describeAvoidance,
  describeCurrentGap,
} from "@core/trips/planner/barOutlook";
import { compact } from "es-toolkit/array";
import { useState } from "react";

/** The bar in brief, on the morning of a trip. Once the boat is out, the return clock takes over. */
export function BarBanner() {
  const trip = useTripUnderWay();
  const now = useNow();
  if (useIsBoatOut() || !trip || now > trip.runOut.end) return null;
  const port = knownPort(trip.originPortId);
  return port.hasBar ? <PortBarBanner port={port} /> : null;
}

function PortBarBanner({ port }: { port: Port }) {
  const [isOpen, setIsOpen] = useState(false);
  const units = useUnits();
  const { outlook, hasSeas, restriction } = useBar(port);
  const isRestricted = restriction && restriction.tone !== "plain";
  const details = compact([
    isRestricted && `${restriction.lead} ${restriction.text}`,
    outlook &&
      (outlook.basis
        ? currentFigures(outlook, units)
            .map(({ label, figure, unit }) =>
              unit ? `${label}, ${figure} ${unit}` : `${label} ${figure}`,
            )
            .join(" · ")
        : describeCurrentGap(outlook)),
    outlook?.basis && hasSeas && describeAvoidance(outlook),
  ]);
  return (
    <>
      <MapStatus
        name="Bar"
        icon="waves"
        tone={restriction?.tone ?? "plain"}
        title={nameBar(port)}
        details={details}
        press={{ onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Dialog title="Before you cross" onClose={() => setIsOpen(false)}>
          <BarCard port={port} style={{ paddingHorizontal: 0, paddingTop: 0 }} />
        </Dialog>
      )}
    </>
  );
}
