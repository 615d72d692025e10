import { GroundsDialog } from "@/trips/components/GroundsDialog";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { chooseGrounds } from "@/week/hooks/useWeek";
import type { Port } from "@core/chart";
import { isSamePoint } from "@core/geo";
import type { NamedPlace } from "@core/trips/planner";
import { nameGrounds, nearbyWater } from "@core/trips/week";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

const NEARBY = "Nearby water";
/** The width that the button leaves for the port's name and the screen's margins. */
const TITLE_ROOM = 200;

/** Names the grounds that the week is for, and opens the list of them. */
export function GroundsButton({ port, grounds }: { port: Port; grounds: NamedPlace }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const maxWidth = useWindowDimensions().width - TITLE_ROOM;
  const nearby = useMemo(() => nearbyWater(port), [port]);
  const isNearby = isSamePoint(grounds, nearby);
  const name = isNearby ? NEARBY : nameGrounds(grounds, port);
  return (
    <>
      <Touchable
        aria-label={`${name}. Choose the grounds`}
        style={[useStyles().pill, { maxWidth }]}
        onPress={() => setIsChoosing(true)}
      >
        <Text
          variant="smallStrong"
          color="accent"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.title}
          style={layout.shrink}
        >
          {name}
        </Text>
        <Icon name="chevron-down" color="accent" size={18} />
      </Touchable>
      {isChoosing && (
        <GroundsDialog
          port={port}
          value={isNearby ? null : grounds}
          anywhereLabel={NEARBY}
          onChoose={(chosen) => chooseGrounds(port, chosen ?? nearby)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: TOUCH.least,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentSoft,
  },
}));
