import { useIsAddingPhoto, usePhotoSources } from "@/logbook/hooks/usePhotoSources";
import type { Photo, PhotoOwner } from "@/logbook/photos";
import { Button, IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { openSettings } from "expo-linking";
import { StyleSheet, View } from "react-native";
import { CameraSheet } from "./CameraSheet";
import { PhotoImage } from "./PhotoImage";

const OPEN_SETTINGS = { label: "Open Settings", onPress: () => void openSettings() };

interface Props {
  /** Undefined until the record has been saved. */
  owner: PhotoOwner | undefined;
  photos: readonly Photo[];
  most: number;
  onChange(revise: (photos: Photo[]) => Photo[]): void;
}

export function PhotoField({ owner, photos, most, onChange }: Props) {
  const room = most - photos.length;
  const sources = usePhotoSources(room, (photo) => onChange((others) => [...others, photo]));
  const sourceButton = { kind: "soft", disabled: useIsAddingPhoto(), style: layout.fill } as const;

  return (
    <Card
      title={Math.max(most, photos.length) === 1 ? "Photo" : "Photos"}
      aside={describeCount(photos.length, most)}
    >
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <View key={photo.name} style={styles.thumbnail}>
              <PhotoImage owner={owner} photo={photo} label={`Photo ${index + 1}`} />
              <IconButton
                kind="soft"
                icon="close"
                label={`Remove photo ${index + 1}`}
                style={styles.remove}
                onPress={() => onChange((all) => all.filter(({ name }) => name !== photo.name))}
              />
            </View>
          ))}
        </Row>
      )}
      {sources.problem && (
        <Notice tone="error" action={sources.problem.isDenial ? OPEN_SETTINGS : undefined}>
          {sources.problem.message}
        </Notice>
      )}
      {room > 0 && (
        <Row>
          <Button
            {...sourceButton}
            icon="camera-outline"
            label="Camera"
            onPress={sources.openCamera}
          />
          <Button
            {...sourceButton}
            icon="image-outline"
            label="Library"
            onPress={sources.openLibrary}
          />
        </Row>
      )}
      <Text variant="small" color="muted">
        Photos sync to your account, with their position removed.
      </Text>
      {sources.isCameraOpen && (
        <CameraSheet onShoot={sources.addShot} onClose={sources.closeCamera} />
      )}
    </Card>
  );
}

/** The count beside the title. A sync keeps the photos of every phone, so it can pass the limit. */
function describeCount(count: number, most: number): string | undefined {
  if (count > most) return `${count} from your phones`;
  return most === 1 ? undefined : `${count} of ${most}`;
}

const styles = StyleSheet.create({
  thumbnail: { width: "31%", maxWidth: 140, aspectRatio: 1 },
  remove: { position: "absolute", top: SPACE.xs, right: SPACE.xs },
});
