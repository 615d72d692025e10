import { Button } from "./Button";
import { Notice } from "./Notice";
import { layout, Row } from "./Row";

interface Props {
  failure: string | null;
  isSaving: boolean;
  onSave(): void;
  onDelete?(): void;
}

export function SaveBar({ failure, isSaving, onSave, onDelete }: Props) {
  return (
    <>
      {failure !== null && <Notice tone="error">{failure}</Notice>}
      <Row>
        {onDelete && <Button kind="danger" label="Delete" style={layout.fill} onPress={onDelete} />}
        <Button label="Save" busy={isSaving} style={layout.fill} onPress={onSave} />
      </Row>
    </>
  );
}
