import { type Photo, preparePhoto } from "@/logbook/photos";
import { log } from "@/services/log";
import { Camera } from "expo-camera";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { useState } from "react";

const PROBLEMS = {
  camera: { message: "Blueseam is not allowed to use the camera.", isDenial: true },
  library: { message: "Blueseam is not allowed to open your photos.", isDenial: true },
  failed: { message: "That photo could not be added. Try another.", isDenial: false },
};
type Problem = (typeof PROBLEMS)[keyof typeof PROBLEMS];

/** The camera and the library, for a form with room for so many more photos. */
export function usePhotoSources(room: number, onAdd: (photo: Photo) => void) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function attempt(step: () => Promise<Problem | void>) {
    setIsBusy(true);
    try {
      setProblem((await step()) ?? null);
    } catch (error) {
      log.warn("A photo could not be added", error);
      setProblem(PROBLEMS.failed);
    }
    setIsBusy(false);
  }

  const closeCamera = () => setIsCameraOpen(false);
  return {
    isCameraOpen,
    isBusy,
    problem,
    closeCamera,
    openCamera: () =>
      attempt(async () => {
        if (!(await Camera.requestCameraPermissionsAsync()).granted) return PROBLEMS.camera;
        setIsCameraOpen(true);
      }),
    addShot: (shot: Promise<{ uri: string }>) =>
      attempt(async () => {
        const { uri } = await shot.finally(closeCamera);
        onAdd(await preparePhoto(uri));
      }),
    openLibrary: () =>
      attempt(async () => {
        if (!(await requestMediaLibraryPermissionsAsync()).granted) return PROBLEMS.library;
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: room > 1,
          selectionLimit: room,
        });
        for (const { uri } of assets?.slice(0, room) ?? []) onAdd(await preparePhoto(uri));
      }),
  };
}
