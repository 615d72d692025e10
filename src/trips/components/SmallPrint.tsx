import { SHORT_DISCLAIMER } from "@/access/disclaimer";
import { useLegalAreas } from "@/chart/legalAreas";
import { createLog } from "@/services/log";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import type { LegalAreas } from "@core/chart";
import type { Trip } from "@core/records";
import { SPECIES } from "@core/species";
import { knownPort, listOf } from "@core/trips/planner";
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
  const legal = useLegalAreas();
  return (
    <View>
      <Text variant="small" color="muted">
        {SHORT_DISCLAIMER}
        {trip && fishesBottom && ` ${describeSeabed(trip, legal)}`}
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

function describeSeabed({ stops }: Trip, legal: LegalAreas): string {
  const onReef = stops.flatMap((stop, index) => (legal.reefAt(stop) ? `${index + 1}` : []));
  if (onReef.length === 0) return "The type of seabed is unknown.";
  const named = `${onReef.length > 1 ? "stops" : "stop"} ${listOf(onReef, "and")}`;
  return `Rocky reef is mapped at ${named}. Elsewhere the type of seabed is unknown.`;
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start", paddingHorizontal: 0 } });
