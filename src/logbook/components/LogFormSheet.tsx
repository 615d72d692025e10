import { PositionField } from "@/chart/components/PositionField";
import type { LogSheetState } from "@/logbook/hooks/useLogForm";
import { useIsAddingPhoto } from "@/logbook/hooks/usePhotoSources";
import { useRecentFix } from "@/map/position";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DateTimeField } from "@/ui/DateTimeField";
import { FieldRow, type TextBinding } from "@/ui/FormField";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { formatPosition } from "@core/format/navigation";
import { MAX_PHOTOS, type PhotoKind } from "@core/records";
import type { ReactNode } from "react";
import { PhotoField } from "./PhotoField";

interface Props extends LogSheetState {
  title: string;
  kind: PhotoKind;
  /** Undefined until the record has been saved. */
  recordId: string | undefined;
  /** The fields that come before the photos. */
  children: ReactNode;
}

/** The sheet of the catch and observation forms: their own fields, then photos, time and place. */
export function LogFormSheet({ title, kind, recordId, fields, saving, children }: Props) {
  const { photos, ...timeAndPlace } = fields;
  const isAddingPhoto = useIsAddingPhoto();
  const footer = <SaveBar {...saving} isSaving={saving.isSaving || isAddingPhoto} />;
  return (
    <Screen kind="sheet" title={title} footer={footer}>
      {children}
      <PhotoField
        owner={recordId ? { kind, id: recordId } : undefined}
        most={MAX_PHOTOS[kind]}
        photos={photos.state.value}
        onChange={photos.handleChange}
      />
      <TimeAndPlaceFields {...timeAndPlace} />
    </Screen>
  );
}

type TimeAndPlaceProps = Record<"day" | "clock" | "position", TextBinding>;

function TimeAndPlaceFields({ day, clock, position }: TimeAndPlaceProps) {
  const fix = useRecentFix();
  return (
    <Card title="Time and place" aside="Local time">
      <FieldRow>
        <DateTimeField field={day} mode="date" label="Date" />
        <DateTimeField field={clock} mode="time" label="Time" />
      </FieldRow>
      <PositionField field={position} />
      {fix && (
        <Button
          kind="plain"
          icon="crosshairs-gps"
          label="Use my position"
          onPress={() => position.handleChange(formatPosition(fix))}
        />
      )}
    </Card>
  );
}
