import { showOnMap } from "@/map/camera";
import { drawZone } from "@/saved/zoneDraft";
import { type Stored, updateRecord } from "@/sync";
import { useRecordForm } from "@/sync/useRecordForm";
import { Card } from "@/ui/Card";
import { FormField } from "@/ui/FormField";
import { ListRow } from "@/ui/ListRow";
import { useMarkColor } from "@/ui/markColors";
import { Text } from "@/ui/Text";
import { zoneSchema } from "@core/records";
import { describeOutline } from "@core/saved";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { ColorField } from "./ColorField";
import { MarkSheet } from "./MarkSheet";
import { Sketch } from "./Sketch";

const formSchema = zoneSchema.pick({ name: true, color: true });

export function ZoneSheet({ zone }: { zone: Stored<"zones"> }) {
  const { id, polygon } = zone;
  const [original] = useState(zone);
  const { form, saving } = useRecordForm({
    initialTexts: { name: original.name, color: original.color },
    schema: formSchema,
    save: ({ edited }) => updateRecord("zones", id, edited, original),
  });
  const ink = useMarkColor(useStore(form.store, ({ values }) => values.color));

  const links = (
    <>
      <ListRow icon="map-outline" title="Show on map" onPress={() => showOnMap(polygon)} />
      <ListRow
        icon="vector-polyline-edit"
        title="Edit outline"
        onPress={() => void drawZone(zone)}
      />
    </>
  );

  return (
    <MarkSheet mark={{ kind: "zones", record: zone }} saving={saving} links={links}>
      <Card>
        <form.Field name="name">{(field) => <FormField field={field} label="Name" />}</form.Field>
        <form.Field name="color">
          {({ state, handleChange }) => <ColorField value={state.value} onChange={handleChange} />}
        </form.Field>
        <Sketch shape="zone" points={polygon} color={ink} />
        <Text variant="small" color="muted">
          {describeOutline(polygon)}
        </Text>
      </Card>
    </MarkSheet>
  );
}
