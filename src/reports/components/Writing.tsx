import { useIsPro } from "@/access/entitlement";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { RADIUS, themedStyles, usePalette } from "@/ui/theme";
import { ActivityIndicator, View } from "react-native";
import { SECTION_IDS, SectionCard } from "./Sections";

const LINE_WIDTHS = ["100%", "92%", "96%", "58%"] as const;

export function Writing() {
  return (
    <Card role="status">
      <ListRow
        leading={<ActivityIndicator aria-hidden color={usePalette().accent} />}
        title="Writing your report"
        detail="It can take a minute, and carries on if you close this."
      />
    </Card>
  );
}

/** The outline of a first report, while it is being written. */
export function BlankSections() {
  const styles = useStyles();
  const ids = useIsPro() ? SECTION_IDS : SECTION_IDS.slice(0, 1);
  return (
    <>
      <Writing />
      {ids.map((id) => (
        <View key={id} aria-hidden>
          <SectionCard id={id}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </SectionCard>
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { height: 12, borderRadius: RADIUS.round, backgroundColor: palette.line },
}));
