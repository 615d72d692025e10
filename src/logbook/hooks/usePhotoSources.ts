import { type Photo, preparePhoto } from "@/logbook/photos";
import { createLog } from "@/services/log";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { Camera } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";

const log = createLog("logbook/usePhotoSources");

const PROBLEMS = {
  camera: { message: "Blueseam is not allowed to use the camera.", isDenial: true },
  failed: { message: "That photo could not be added. Try another.", isDenial: false },
};
type Problem = (typeof PROBLEMS)[keyof typeof PROBLEMS];

const ADDING = ["add-photo"];

export function useIsAddingPhoto(): boolean {
  return useIsMutating({ mutationKey: ADDING }) > 0;
}

/** Adds photos from the camera or the library. `room` is how many more the form can take. */
export function usePhotoSources(room: number, onAdd: (photo: Photo) => void) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const adding = useMutation({
    mutationKey: ADDING,
    mutationFn: (step: () => Promise<Problem | undefined>) => step(),
    onError: (error) => log.warn("A photo could not be added", error),
  });
  const attempt = adding.mutate;

  const closeCamera = () => setIsCameraOpen(false);
  return {
    isCameraOpen,
    problem: adding.isError ? PROBLEMS.failed : adding.data,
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
        // The system's picker hands over only what is chosen, so it needs no permission.
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: room > 1,
          selectionLimit: room,
        });
        for (const { uri } of assets?.slice(0, room) ?? []) onAdd(await preparePhoto(uri));
      }),
  };
}
