import type { PhotoOwner } from "@/logbook/photos";
import { Row } from "@/ui/Row";
import { Touchable } from "@/ui/Touchable";
import { type PhotoAddress, photoKey } from "@core/api/photos";
import { useState } from "react";
import { FullScreen } from "./FullScreen";
import { PhotoImage } from "./PhotoImage";

const ACROSS = 3;

export function PhotoGallery({ owner, names = [] }: { owner: PhotoOwner; names?: string[] }) {
  return <PhotoGrid photos={names.map((name) => ({ ...owner, name }))} />;
}

/** Photos of any records, each of which opens to fill the screen. */
export function PhotoGrid({ photos }: { photos: readonly PhotoAddress[] }) {
  const [opened, setOpened] = useState<PhotoAddress | null>(null);
  if (photos.length === 0) return null;
  const size = photos.length > ACROSS ? ({ width: "31%" } as const) : { flex: 1 };
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photoKey(photo)}
          aria-label={`Open photo ${index + 1}`}
          style={{ ...size, aspectRatio: photos.length === 1 ? 3 / 2 : 1 }}
          onPress={() => setOpened(photo)}
        >
          <PhotoImage owner={photo} photo={photo} label={`Photo ${index + 1}`} />
        </Touchable>
      ))}
      {opened !== null && (
        <FullScreen name="photo" onClose={() => setOpened(null)}>
          <PhotoImage owner={opened} photo={opened} label="Photo" fit="contain" />
        </FullScreen>
      )}
    </Row>
  );
}
