import { withAccount } from "@/access/signInGate";
import { viewState } from "@/map/camera";
import { saveArea } from "@/offline/saving";
import { connectionState } from "@/services/connection";
import { IconButton } from "@/ui/Button";
import { router } from "expo-router";

export function SaveViewButton() {
  // With no signal, the button only opens the list of packs.
  function saveAndShow() {
    const { viewport } = viewState;
    if (viewport && connectionState.isOnline) saveArea(viewport.bounds);
    router.push("/offshore");
  }

  return (
    <IconButton
      kind="floating"
      icon="cloud-download-outline"
      label="Save for offshore"
      onPress={() => withAccount("Sign in to save for offshore.", saveAndShow)}
    />
  );
}
