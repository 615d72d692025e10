import { useLastFish } from "@/helm/targets";
import { resumeFollowing, useIsFollowing } from "@/map/following";
import { steeringState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { goTo, leaveHelm, openHelm } from "@/steering";
import { Button, IconButton } from "@/ui/Button";
import { SPACE, TOUCH, useIsNarrow } from "@/ui/theme";

/** Opens the helm view by hand. It shows only aboard. */
export function OpenHelmButton() {
  if (!useStore(steeringState, ({ isAboard }) => isAboard)) return null;
  return <IconButton kind="floating" icon="ship-wheel" label="Helm view" onPress={openHelm} />;
}

export function LeaveHelmButton() {
  return <IconButton kind="floating" icon="close" label="Leave helm view" onPress={leaveHelm} />;
}

/** Brings the map back to the boat, once it has been moved off. */
export function FollowButton() {
  if (useIsFollowing()) return null;
  return (
    <IconButton
      kind="floating"
      icon="navigation"
      color="accent"
      label="Follow the boat"
      onPress={() => resumeFollowing()}
    />
  );
}

/** Steers back to the day's last catch. */
export function LastFishButton({ isIcon }: { isIcon: boolean }) {
  const lastFish = useLastFish();
  const isNarrow = useIsNarrow();
  if (!lastFish) return null;
  const label = "Go to the last fish";
  const go = () => goTo(lastFish);
  if (isIcon) return <IconButton kind="floating" icon="fish" label={label} onPress={go} />;
  return (
    <Button
      kind="floating"
      icon={isNarrow ? undefined : "arrow-u-left-top"}
      label="Last fish"
      aria-label={label}
      style={{ minHeight: TOUCH.least, paddingHorizontal: SPACE.md }}
      onPress={go}
    />
  );
}
