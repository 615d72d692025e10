import type { PhotoOwner } from "@/logbook/photos";
import { Row } from "@/ui/Row";
import { Touchable } from "@/ui/Touchable";
import { useState } from "react";
import { FullScreen } from "./FullScreen";
import { PhotoImage } from "./PhotoImage";

const ACROSS = 3;

export function PhotoGallery({ owner, names = [] }: { owner: PhotoOwner; names?: string[] }) {
  const [opened, setOpened] = useState<string | null>(null);
  if (names.length === 0) return null;
  const size = names.length > ACROSS ? ({ width: "31%" } as const) : { flex: 1 };
  return (
    <Row wrap>
      {names.map((name, index) => (
        <Touchable
          key={name}
          aria-label={`Open photo ${index + 1}`}
          style={{ ...size, aspectRatio: names.length === 1 ? 3 / 2 : 1 }}
          onPress={() => setOpened(name)}
        >
          <PhotoImage owner={owner} photo={{ name }} label={`Photo ${index + 1}`} />
        </Touchable>
      ))}
      {opened !== null && (
        <FullScreen name="photo" onClose={() => setOpened(null)}>
          <PhotoImage owner={owner} photo={{ name: opened }} label="Photo" fit="contain" />
        </FullScreen>
      )}
    </Row>
  );
}
