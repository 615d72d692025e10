import { PositionField } from "@/chart/components/PositionField";
import { closePanel } from "@/map/panels";
import { useVantage } from "@/preferences/vantage";
import { currentTime } from "@/services";
import { createRecord, type Stored, updateRecord, useRecords } from "@/sync";
import { useRecordForm } from "@/sync/useRecordForm";
import { AddToTripRow } from "@/trips/components/AddToTripButton";
import { Card } from "@/ui/Card";
import { FormField } from "@/ui/FormField";
import { DEFAULT_MARK_COLOR } from "@/ui/markColors";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { showToast } from "@/ui/Toast";
import { formatPosition } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { nextName, waypointFormSchema } from "@core/saved";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { ColorField } from "./ColorField";
import { MarkSheet } from "./MarkSheet";
import { WaypointLinks } from "./WaypointLinks";

interface Props {
  /** The waypoint to edit. Left out for a new one. */
  waypoint?: Stored<"waypoints">;
  /** The starting position. Left out if the user is to type it. */
  at?: LatLon;
}

export function WaypointSheet({ waypoint, at = waypoint }: Props) {
  const vantage = useVantage();
  const waypoints = useRecords("waypoints");
  const [{ id, original, schema, initialTexts }] = useState(() => ({
    id: waypoint?.id ?? randomUUID(),
    original: waypoint,
    schema: waypointFormSchema(vantage, at),
    initialTexts: {
      name: waypoint?.name ?? nextName("Waypoint", waypoints),
      position: at ? formatPosition(at) : "",
      color: waypoint?.color ?? DEFAULT_MARK_COLOR,
      note: waypoint?.note ?? "",
    },
  }));
  const { form, saving } = useRecordForm({
    initialTexts,
    schema,
    async save({ values: { position, ...values }, edited: { position: moved, ...edited } }) {
      if (waypoint) return updateRecord("waypoints", id, { ...edited, ...moved }, original);
      await createRecord("waypoints", { id, ...values, ...position, createdAt: currentTime() });
      closePanel();
      showToast("Waypoint saved");
    },
  });

  const fields = (
    <Card>
      <form.Field name="name">
        {(field) => <FormField field={field} label="Name" selectTextOnFocus={!waypoint} />}
      </form.Field>
      <form.Field name="position">{(field) => <PositionField field={field} />}</form.Field>
      <form.Field name="color">
        {({ state, handleChange }) => <ColorField value={state.value} onChange={handleChange} />}
      </form.Field>
      <form.Field name="note">
        {(field) => <FormField field={field} label="Note" multiline />}
      </form.Field>
    </Card>
  );

  return waypoint ? (
    <MarkSheet
      mark={{ kind: "waypoints", record: waypoint }}
      saving={saving}
      links={
        <>
          <WaypointLinks waypoint={waypoint} />
          <AddToTripRow place={waypoint} />
        </>
      }
    >
      {fields}
    </MarkSheet>
  ) : (
    <Screen kind="sheet" title="New waypoint" footer={<SaveBar {...saving} />}>
      {fields}
    </Screen>
  );
}
