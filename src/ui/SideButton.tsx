import { Button, IconButton } from "./Button";
import type { IconName } from "./Icon";
import { layout } from "./Row";
import { SPACE, TOUCH, useIsNarrow } from "./theme";

interface Props {
  label: string;
  "aria-label"?: string;
  icon: IconName;
  busy?: boolean;
  onPress(): void;
}

/** A secondary button, which keeps only its icon on a narrow screen. */
export function SideButton({ busy, ...props }: Props) {
  return useIsNarrow() ? (
    <IconButton
      kind="soft"
      disabled={busy}
      style={{ width: TOUCH.control, height: TOUCH.control }}
      {...props}
    />
  ) : (
    <Button
      kind="soft"
      busy={busy}
      style={[layout.grow, layout.shrink, { paddingHorizontal: SPACE.xs }]}
      {...props}
    />
  );
}
