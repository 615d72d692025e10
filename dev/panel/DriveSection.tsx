import { useTarget } from "@/helm/targets";
import { useViewport } from "@/map/camera";
import { useStore } from "@/services/useStore";
import { useShownTrip } from "@/trips/shownTrip";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { centerOf } from "@core/geo";
import type { Trip } from "@core/records";
import { MINUTE_MS } from "@core/time";
import { clockState, setClockOffset, shiftedClock } from "@dev/device/clock";
import { boatState, changeSpeed, driveBoat, moveBoat, stopBoat } from "@dev/device/location";
import { useState } from "react";
import { Section } from "./Section";

const SPEEDS = [
  { label: "Drift 1 kt", value: 1 },
  { label: "Troll 7 kt", value: 7 },
  { label: "Run 22 kt", value: 22 },
];

const advanceClock = (ms: number) => setClockOffset(clockState.offsetMs + ms);

/** Starts from the trip's harbor, with the clock moved on to its departure if that is still ahead. */
async function runTrip({ route: [harbor, ...route], departure }: Trip, speedKt: number) {
  await advanceClock(Math.max(0, departure - shiftedClock.now()));
  moveBoat(harbor);
  driveBoat(route, speedKt);
}

/** Drives the simulated boat along the trip on the chart, or straight to a point. */
export function DriveSection() {
  const { voyage } = useStore(boatState);
  const [speedKt, setSpeedKt] = useState(voyage?.speedKt ?? 22);
  const [trip, target, viewport] = [useShownTrip(), useTarget(), useViewport()];

  function chooseSpeed(kt: number) {
    setSpeedKt(kt);
    changeSpeed(kt);
  }

  return (
    <Section title="Drive the boat">
      <Chips label="Boat speed" choices={SPEEDS} value={speedKt} onChange={chooseSpeed} />
      {trip && (
        <Button kind="soft" label="Along the trip's route" onPress={() => runTrip(trip, speedKt)} />
      )}
      {target && (
        <Button kind="soft" label="To the target" onPress={() => driveBoat([target], speedKt)} />
      )}
      {viewport && (
        <Button
          kind="soft"
          label="To the map's center"
          onPress={() => driveBoat([centerOf(viewport.bounds)], speedKt)}
        />
      )}
      {voyage && (
        <>
          <Button
            kind="soft"
            label="Skip 15 minutes"
            onPress={() => advanceClock(15 * MINUTE_MS)}
          />
          <Button kind="soft" label="Stop the boat" onPress={stopBoat} />
        </>
      )}
    </Section>
  );
}
