import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { Caution } from "@core/conditions";
import { counted } from "@core/format/units";
import { rankCautions } from "@core/trips/planner/cautionRanks";
import { useState } from "react";
import { View } from "react-native";

/** Every warning in full, then the lesser cautions by their leads in one box that a tap unfolds. */
export function RankedCautions(props: { cautions: readonly Caution[] }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { warnings, cautions, shownCount } = rankCautions(props.cautions);
  const shown = isOpen ? cautions : cautions.slice(0, shownCount);
  const foldedCount = cautions.length - shown.length;

  return (
    <>
      {warnings.length > 0 && (
        <View style={[styles.box, styles.warnings]}>
          {warnings.map((warning) => (
            <Line key={warning.lead + warning.text} {...warning} />
          ))}
        </View>
      )}
      {cautions.length > 0 && (
        <Touchable
          aria-expanded={isOpen}
          style={[styles.box, styles.cautions]}
          onPress={() => setIsOpen(!isOpen)}
        >
          <View style={[layout.fill, styles.lines]}>
            {shown.map((caution, index) => (
              <Line key={caution.lead + caution.text} {...caution} isBrief={!isOpen && index > 0} />
            ))}
            {foldedCount > 0 && (
              <Text variant="small" color="caution">
                {counted(foldedCount, shown.length > 0 ? "more caution" : "caution")}
              </Text>
            )}
          </View>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="caution" size={20} />
        </Touchable>
      )}
    </>
  );
}

function Line({ level, lead, text, isBrief }: Caution & { isBrief?: boolean }) {
  const color = level === "warning" ? "danger" : "caution";
  return (
    <Text variant="small" color={color}>
      {level === "warning" && <Icon name="alert-circle" color={color} size={15} />}
      <Text variant="smallStrong" color={color}>
        {level === "warning" && " "}
        {isBrief ? lead.replace(/[,:]$/, "") : lead}
      </Text>
      {!isBrief && ` ${text}`}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: 10, gap: SPACE.xs, borderRadius: RADIUS.field },
  warnings: { backgroundColor: palette.dangerSoft },
  cautions: { flexDirection: "row", minHeight: TOUCH.least, backgroundColor: palette.cautionSoft },
  lines: { gap: SPACE.xs, justifyContent: "center" },
}));
