import type { LogSheetState } from "@/logbook/hooks/useLogForm";
import { useIsAddingPhoto } from "@/logbook/hooks/usePhotoSources";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { MAX_PHOTOS, type PhotoKind } from "@core/records";
import type { ReactNode } from "react";
import { PhotoField } from "./PhotoField";
import { TimeAndPlaceFields } from "./TimeAndPlaceFields";

interface Props extends LogSheetState {
  title: string;
  kind: PhotoKind;
  /** None until the record has been saved. */
  recordId: string | undefined;
  /** The fields that come before the photos. */
  children: ReactNode;
}

export function LogFormSheet({
  title,
  kind,
  recordId,
  fields,
  failure,
  isSaving,
  onSave,
  children,
}: Props) {
  const { photos, ...timeAndPlace } = fields;
  const isAddingPhoto = useIsAddingPhoto();
  const footer = <SaveBar failure={failure} isSaving={isSaving || isAddingPhoto} onSave={onSave} />;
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
