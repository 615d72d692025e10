import { SHORT_DISCLAIMER } from "@/access/disclaimer";
import { useLegalAreas } from "@/chart/legalAreas";
import { createLog } from "@/services/log";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { type LegalAreas, PORTS } from "@core/chart";
import { nearestOf } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import type { Trip } from "@core/records";
import { SPECIES } from "@core/species";
import { knownPort, listOf } from "@core/trips/planner";
import { uniqBy } from "es-toolkit/array";
import { openURL } from "expo-linking";
import { StyleSheet, View } from "react-native";

const log = createLog("trips/SmallPrint");

export function SmallPrint({ trip }: { trip: Trip | null }) {
  const legal = useLegalAreas();
  const rules = trip ? findRules(trip, legal) : [];
  const fishesBottom = trip?.speciesIds.some((id) => SPECIES[id].habitat === "seabed");
  return (
    <View>
      <Text variant="small" color="muted">
        {SHORT_DISCLAIMER}
        {trip && fishesBottom && ` ${describeSeabed(trip, legal)}`}
      </Text>
      {rules.map(({ name, url }) => (
        <Button
          key={url}
          kind="plain"
          role="link"
          label={`${name} fishing rules`}
          trailingIcon="open-in-new"
          style={styles.link}
          onPress={() => openURL(url).catch(log.warn)}
        />
      ))}
    </View>
  );
}

/** The rules of the port's state or province, and of any other country in which a stop lies. */
function findRules({ originPortId, stops }: Trip, legal: LegalAreas) {
  const home = knownPort(originPortId);
  const abroad = stops.flatMap((stop) => {
    const country = legal.countryAt(stop);
    if (country === home.country) return [];
    const ports = PORTS.filter((port) => port.country === country);
    return nearestOf(ports, stop) ?? [];
  });
  const links = [home, ...abroad].flatMap((port) => nearestRegion(port).rules[port.state] ?? []);
  return uniqBy(links, ({ url }) => url);
}

function describeSeabed({ stops }: Trip, legal: LegalAreas): string {
  const onReef = stops.flatMap((stop, index) => (legal.reefAt(stop) ? `${index + 1}` : []));
  if (onReef.length === 0) return "The type of seabed is unknown.";
  const named = `${onReef.length > 1 ? "stops" : "stop"} ${listOf(onReef, "and")}`;
  return `Rocky reef is mapped at ${named}. Elsewhere the type of seabed is unknown.`;
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start", paddingHorizontal: 0 } });
