import { SHORT_DISCLAIMER } from "@/access/disclaimer";
import { createLog } from "@/services/log";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import type { Trip } from "@core/records";
import { SPECIES } from "@core/species";
import { knownPort } from "@core/trips/planner";
import { openURL } from "expo-linking";
import { StyleSheet, View } from "react-native";

const log = createLog("trips/SmallPrint");

/** Links to the fishing rules of each state or province that has ocean data. */
const RULES: Partial<Record<string, { name: string; url: string }>> = {
  WA: { name: "Washington", url: "https://wdfw.wa.gov/fishing/regulations" },
  OR: { name: "Oregon", url: "https://myodfw.com/fishing/marine-zone" },
  CA: { name: "California", url: "https://wildlife.ca.gov/Fishing/Ocean" },
  BC: { name: "British Columbia", url: "https://www.pac.dfo-mpo.gc.ca/fm-gp/rec/index-eng.html" },
};

export function SmallPrint({ trip }: { trip: Trip | null }) {
  const rules = trip && RULES[knownPort(trip.originPortId).state];
  const fishesBottom = trip?.speciesIds.some((id) => SPECIES[id].habitat === "seabed");
  return (
    <View>
      <Text variant="small" color="muted">
        {SHORT_DISCLAIMER}
        {fishesBottom && " The type of seabed is unknown."}
      </Text>
      {rules && (
        <Button
          kind="plain"
          role="link"
          label={`${rules.name} fishing rules`}
          trailingIcon="open-in-new"
          style={styles.link}
          onPress={() => openURL(rules.url).catch(log.warn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start", paddingHorizontal: 0 } });
