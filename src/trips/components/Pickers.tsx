import { PortDialog } from "@/chart/components/PortDialog";
import { useLegalAreas } from "@/chart/legalAreas";
import { useNow } from "@/services/useNow";
import { editRequest } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { SPACE } from "@/ui/theme";
import { labelLineLimit } from "@core/chart";
import { formatDayAndClock } from "@core/time";
import {
  describeRange,
  knownPort,
  nextFirstLight,
  placeName,
  portRegion,
  speciesList,
  type TripRequest,
  withPort,
  withSpecies,
} from "@core/trips/planner";
import { useState } from "react";
import { BoatRow } from "./BoatRow";
import { DepartureDialog } from "./DepartureDialog";
import { FathomLineDialog } from "./FathomLineDialog";
import { BEST_WATER, GroundsDialog } from "./GroundsDialog";
import { SpeciesDialog } from "./SpeciesDialog";

type Part = "Port" | "Grounds" | "Fathom line" | "Species" | "Departure";

/** Pickers for species, port, grounds, fathom line and departure, which plan a trip without the model. */
export function Pickers() {
  const { request, plan } = usePlanner();
  const [open, setOpen] = useState<Part | null>(null);
  const now = useNow();
  const port = knownPort(request.portId);
  const region = portRegion(port.id);
  const departure = request.departure ?? nextFirstLight(port, now);
  const { lineLimit = null } = request;
  const lines = useLegalAreas().fathomLinesOff(request.place ?? port.entrance);
  const close = () => setOpen(null);

  const row = (part: Part, icon: IconName, value: string) => (
    <ListRow
      aria-label={`${part}: ${value}`}
      icon={icon}
      title={value}
      detail={part}
      onPress={() => setOpen(part)}
    />
  );

  return (
    <Card style={{ paddingTop: SPACE.xs }}>
      <List>
        {row("Species", "fish", speciesList(request.speciesIds, region))}
        {row("Port", "anchor", port.name)}
        {row("Grounds", "map-marker-outline", describeGrounds(request))}
        {(lineLimit !== null || lines.length > 0) &&
          row("Fathom line", "vector-polyline", labelLineLimit(lineLimit))}
        {row("Departure", "clock-outline", formatDayAndClock(departure, port.timeZone))}
        <BoatRow />
      </List>
      <Button label="Find stops" onPress={() => plan(request)} />
      {open === "Species" && (
        <SpeciesDialog
          region={region}
          value={request.speciesIds}
          onChoose={(speciesIds) => editRequest(withSpecies(request, speciesIds))}
          onClose={close}
        />
      )}
      {open === "Port" && (
        <PortDialog
          title="Port"
          value={port.id}
          onChoose={(portId) => editRequest(withPort(request, portId))}
          onClose={close}
        />
      )}
      {open === "Grounds" && (
        <GroundsDialog
          port={port}
          value={request.place}
          onChoose={(place) =>
            editRequest({ ...request, place, range: null, mayCrossBorder: false })
          }
          onClose={close}
        />
      )}
      {open === "Fathom line" && (
        <FathomLineDialog
          lines={lines}
          value={lineLimit}
          onChoose={(limit) => editRequest({ ...request, lineLimit: limit })}
          onClose={close}
        />
      )}
      {open === "Departure" && (
        <DepartureDialog
          port={port}
          value={departure}
          onChoose={(time) => editRequest({ ...request, departure: time })}
          onClose={close}
        />
      )}
    </Card>
  );
}

/** The grounds with any range or border crossing asked for in chat, so that none applies unseen. */
function describeGrounds({ place, range, mayCrossBorder }: TripRequest): string {
  const water = range ? `Best water ${describeRange(range)}` : BEST_WATER;
  return (place ? placeName(place) : water) + (mayCrossBorder ? ", over the border too" : "");
}
