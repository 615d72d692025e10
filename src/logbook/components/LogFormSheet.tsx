import type { LogSheetState } from "@/logbook/hooks/useLogForm";
import { useIsAddingPhoto } from "@/logbook/hooks/usePhotoSources";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import type { ReactNode } from "react";
import { PhotoField } from "./PhotoField";
import { TimeAndPlaceFields } from "./TimeAndPlaceFields";

interface Props extends LogSheetState {
  title: string;
  recordId: string | undefined;
  maxPhotos: number;
  /** The fields that come before the photos. */
  children: ReactNode;
}

export function LogFormSheet({
  title,
  recordId,
  maxPhotos,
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
        recordId={recordId}
        most={maxPhotos}
        photos={photos.state.value}
        onChange={photos.handleChange}
      />
      <TimeAndPlaceFields {...timeAndPlace} />
    </Screen>
  );
}
