import { Row } from "@/ui/Row";
import { Touchable } from "@/ui/Touchable";
import { useState } from "react";
import { FullScreen } from "./FullScreen";
import { PhotoImage } from "./PhotoImage";

export function PhotoGallery({ recordId, names }: { recordId: string; names: string[] }) {
  const [opened, setOpened] = useState<string | null>(null);
  if (names.length === 0) return null;
  return (
    <Row>
      {names.map((name, index) => (
        <Touchable
          key={name}
          aria-label={`Open photo ${index + 1}`}
          style={{ flex: 1, aspectRatio: names.length === 1 ? 3 / 2 : 1 }}
          onPress={() => setOpened(name)}
        >
          <PhotoImage recordId={recordId} photo={{ name }} label={`Photo ${index + 1}`} />
        </Touchable>
      ))}
      {opened !== null && (
        <FullScreen name="photo" onClose={() => setOpened(null)}>
          <PhotoImage recordId={recordId} photo={{ name: opened }} label="Photo" fit="contain" />
        </FullScreen>
      )}
    </Row>
  );
}
