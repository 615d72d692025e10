import { useIsAddingPhoto, usePhotoSources } from "@/logbook/hooks/usePhotoSources";
import type { Photo } from "@/logbook/photos";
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
  /** None until the record has been saved. */
  recordId: string | undefined;
  photos: readonly Photo[];
  most: number;
  onChange(revise: (photos: Photo[]) => Photo[]): void;
}

export function PhotoField({ recordId, photos, most, onChange }: Props) {
  const room = most - photos.length;
  const sources = usePhotoSources(room, (photo) => onChange((others) => [...others, photo]));
  const sourceButton = { kind: "soft", disabled: useIsAddingPhoto(), style: layout.fill } as const;

  return (
    <Card
      title={most === 1 ? "Photo" : "Photos"}
      aside={most === 1 ? undefined : `${photos.length} of ${most}`}
    >
      {photos.length > 0 && (
        <Row>
          {photos.map((photo, index) => (
            <View key={photo.name} style={styles.thumbnail}>
              <PhotoImage recordId={recordId} photo={photo} label={`Photo ${index + 1}`} />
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
        Photos stay on this phone, with their position removed. They do not sync.
      </Text>
      {sources.isCameraOpen && (
        <CameraSheet onShoot={sources.addShot} onClose={sources.closeCamera} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, maxWidth: 140, aspectRatio: 1 },
  remove: { position: "absolute", top: SPACE.xs, right: SPACE.xs },
});
