import { useLegalAreas } from "@/chart/legalAreas";
import { useBytesOnFile } from "@/ocean/tileFiles";
import { type InventoryItem, inventoryOf, summarizePack } from "@/offline/inventory";
import { type OfflinePack, tileIdsOfPack } from "@/offline/packs";
import { removePack, savePack } from "@/offline/saving";
import { useSituation } from "@/offline/staleness";
import { HourlyScores } from "@/scoring/components/HourlyScores";
import { useIsOnline } from "@/services/connection";
import { useRecord, useRecords } from "@/sync";
import { Button } from "@/ui/Button";
import { Card, Divider } from "@/ui/Card";
import { confirm } from "@/ui/Confirm";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { timeZoneAt } from "@core/chart";
import { centerOf } from "@core/geo";
import { localTime } from "@core/time";
import { partition } from "es-toolkit/array";
import { Fragment } from "react";
import { PackSpecies } from "./PackSpecies";
import { SaveProgress } from "./SaveProgress";

export function PackCard({ pack }: { pack: OfflinePack }) {
  const situation = useSituation();
  const isOnline = useIsOnline();
  const tripItems = useTripItems(pack.tripId);
  const bytes = useBytesOnFile(tileIdsOfPack(pack));
  const zone = timeZoneAt(centerOf(pack.area));
  const legalItem = useLegalItem(zone);
  const items = pack.contents
    ? [...inventoryOf(pack, situation, zone), legalItem, ...tripItems]
    : [];
  const [saved, lacking] = partition(items, ({ isSaved }) => isSaved);

  async function remove() {
    const message = "Its layers will need a signal again. Your trips and records stay.";
    if (
      await confirm({
        title: `Remove ${pack.title}?`,
        message,
        confirmLabel: "Remove",
        destructive: true,
      })
    )
      removePack(pack.id);
  }

  return (
    <Card title={pack.title}>
      <Text variant="small" color="muted">
        {summarizePack(pack, bytes, situation.now)}
      </Text>
      <SaveProgress pack={pack} />
      {!situation.isPro && <PackSpecies pack={pack} />}
      <Row wrap>
        <Button kind="plain" color="danger" label="Remove" style={layout.grow} onPress={remove} />
        <Button
          kind="soft"
          icon="refresh"
          label="Refresh"
          disabled={!isOnline || pack.isUnfinished}
          style={layout.grow}
          onPress={() => savePack(pack)}
        />
      </Row>
      <List>
        {[...lacking, ...saved].map(({ name, status, isSaved }) => (
          <ListRow
            key={name + status}
            title={name}
            detail={status}
            leading={
              <Icon
                name={isSaved ? "check-circle" : "alert-outline"}
                color={isSaved ? "good" : "caution"}
              />
            }
          />
        ))}
      </List>
      {pack.contents?.stops.map(({ label, query, scores }, index) => (
        <Fragment key={index}>
          <Divider />
          <HourlyScores title={`${index + 1}. ${label}`} point={query.point} scores={scores} />
        </Fragment>
      ))}
    </Card>
  );
}

function useLegalItem(zone: string): InventoryItem {
  const { publishedAt } = useLegalAreas();
  const status =
    publishedAt === null
      ? "Only those built into the app"
      : `Published ${localTime(publishedAt, zone).toFormat("LLL d, yyyy")}`;
  return { name: "Closed areas, borders and fathom lines", status, isSaved: true };
}

function useTripItems(tripId?: string): InventoryItem[] {
  const trip = useRecord("trips", tripId);
  const hasReport = useRecords("reports").some((report) => report.tripId === tripId);
  if (!trip) return [];
  return [
    {
      name: "Route",
      status: `${trip.stops.length} stops, each scored by the hour`,
      isSaved: true,
    },
    {
      name: "Report",
      status: hasReport ? "Stays readable" : "Not written yet. Open it while you have a signal.",
      isSaved: hasReport,
    },
  ];
}
