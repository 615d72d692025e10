import { useViewport } from "@/map/camera";
import { allowPosition } from "@/map/position";
import { refreshManifest } from "@/ocean/manifest";
import { logUnlessOffline } from "@/services/api";
import { useStore } from "@/services/useStore";
import { Button } from "@/ui/Button";
import { ToggleRow } from "@/ui/Toggle";
import { fromScreen } from "@core/geo/viewport";
import { boatState, moveBoat, OFF_WESTPORT } from "@dev/device/location";
import { signalState } from "@dev/device/signal";
import { Section } from "./Section";

function setSignal(hasSignal: boolean) {
  signalState.hasSignal = hasSignal;
  refreshManifest().catch(logUnlessOffline);
}

function setLocationAllowed(isAllowed: boolean) {
  boatState.isAllowed = isAllowed;
  void allowPosition();
}

export function BoatSection() {
  const { isAllowed, position } = useStore(boatState);
  const viewport = useViewport();
  const switches = [
    { label: "Signal", value: useStore(signalState).hasSignal, onChange: setSignal },
    { label: "Location allowed", value: isAllowed, onChange: setLocationAllowed },
    {
      label: "GPS fix",
      value: position !== null,
      onChange: (on: boolean) => moveBoat(on ? OFF_WESTPORT : null),
    },
  ];
  return (
    <Section title="Boat">
      {switches.map((props) => (
        <ToggleRow key={props.label} {...props} />
      ))}
      {viewport && (
        <Button
          kind="soft"
          label="Move to the map's center"
          onPress={() =>
            moveBoat(fromScreen(viewport, { x: viewport.width / 2, y: viewport.height / 2 }))
          }
        />
      )}
    </Section>
  );
}
