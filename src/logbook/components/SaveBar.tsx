import { useIsAddingPhoto } from "@/logbook/hooks/usePhotoSources";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

interface Props {
  failure: string | null;
  isSaving: boolean;
  onSave(): void;
}

export function SaveBar({ failure, isSaving, onSave }: Props) {
  const isAddingPhoto = useIsAddingPhoto();
  return (
    <>
      {failure !== null && <Notice tone="error">{failure}</Notice>}
      <Button label="Save" busy={isSaving || isAddingPhoto} onPress={onSave} />
    </>
  );
}
