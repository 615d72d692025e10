import { Button, IconButton } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { SPACE } from "@/ui/theme";
import { type CameraType, CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { FullScreen } from "./FullScreen";

interface Props {
  /** Called with the photo being taken, which rejects if the camera fails. */
  onShoot(shot: Promise<{ uri: string }>): void;
  onClose(): void;
}

export function CameraSheet({ onShoot, onClose }: Props) {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [facing, setFacing] = useState<CameraType>("back");

  function shoot() {
    setIsReady(false);
    if (camera.current) onShoot(camera.current.takePictureAsync());
  }

  return (
    <FullScreen name="camera" onClose={onClose}>
      <CameraView
        ref={camera}
        facing={facing}
        style={layout.fill}
        onCameraReady={() => setIsReady(true)}
        onMountError={({ message }) => onShoot(Promise.reject(new Error(message)))}
      />
      <Row style={{ padding: SPACE.lg }}>
        <Button
          icon="camera"
          label="Take photo"
          disabled={!isReady}
          style={layout.fill}
          onPress={shoot}
        />
        <IconButton
          kind="floating"
          icon="camera-flip-outline"
          label="Switch camera"
          onPress={() => setFacing(facing === "back" ? "front" : "back")}
        />
      </Row>
    </FullScreen>
  );
}
