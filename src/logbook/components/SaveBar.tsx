import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

interface Props {
  failure: string | null;
  isSaving: boolean;
  onSave(): void;
}

export function SaveBar({ failure, isSaving, onSave }: Props) {
  return (
    <>
      {failure !== null && <Notice tone="error">{failure}</Notice>}
      <Button label="Save" busy={isSaving} onPress={onSave} />
    </>
  );
}
