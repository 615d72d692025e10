import { isServed, portsOf } from "@/chart/coverage";
import { useServedRegionIds } from "@/ocean";
import { ChoiceList } from "@/ui/ChoiceList";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { type Port, portById, PORTS, searchPorts } from "@core/chart";
import { nearestRegion, type Region, REGIONS } from "@core/geo/regions";
import { partition, sortBy, uniq } from "es-toolkit/array";
import { View } from "react-native";
import { RegionCoverage } from "./RegionCoverage";

const MOST_FOUND = 30;
const NAMED_PORTS = 2;

interface PortChoice {
  /** The id of the port that is chosen now. */
  value: string | null;
  onChoose(portId: string): void;
}

/** A row for each region, with any that this deployment does not serve last. */
export function RegionRows({ onOpen }: { onOpen(region: Region): void }) {
  const servedIds = useServedRegionIds();
  const [served, unserved] = partition(REGIONS, (region) => isServed(region, servedIds));
  return [...served, ...unserved].map((region) => (
    <ListRow
      key={region.id}
      title={region.name}
      detail={served.includes(region) ? nameMainPorts(region) : "No ocean data"}
      onPress={() => onOpen(region)}
    />
  ));
}

/** All of a region's ports, under what the region has and lacks. */
export function RegionPorts({ region, ...choice }: PortChoice & { region: Region }) {
  const ports = portsOf(region, portById(choice.value ?? region.defaultPortId));
  return (
    <View>
      <RegionNote region={region} />
      <ChoiceList title={region.name} choices={ports.map(asChoice)} {...choice} />
    </View>
  );
}

/** The ports that a search finds. Their regions' notes follow, so that the keyboard hides no match. */
export function FoundPorts({ search, ...choice }: PortChoice & { search: string }) {
  const found = searchPorts(search).slice(0, MOST_FOUND);
  if (found.length === 0)
    return <Text color="muted">No port matches. Try a nearby harbor, or a state such as FL.</Text>;
  return (
    <>
      <ChoiceList title="Ports found" choices={found.map(asChoice)} {...choice} />
      {uniq(found.map(nearestRegion)).map((region) => (
        <RegionNote key={region.id} region={region} />
      ))}
    </>
  );
}

function RegionNote({ region }: { region: Region }) {
  return (
    <View style={useStyles().note}>
      <Text variant="heading">{region.name}</Text>
      <RegionCoverage region={region} />
    </View>
  );
}

function asChoice({ id, name, state, aliases }: Port) {
  return { value: id, label: `${name}, ${state}`, detail: aliases.join(" · ") || undefined };
}

function nameMainPorts(region: Region): string {
  const ports = PORTS.filter((port) => nearestRegion(port) === region);
  const names = sortBy(ports, [({ id, minZoom }) => (id === region.defaultPortId ? 0 : minZoom)])
    .slice(0, NAMED_PORTS)
    .map(({ name }) => name);
  return names.join(", ") + (ports.length > NAMED_PORTS ? "…" : "");
}

const useStyles = themedStyles((palette) => ({
  note: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.background,
  },
}));
