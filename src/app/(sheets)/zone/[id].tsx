import { ZoneSheet } from "@/saved/components/ZoneSheet";
import { WithRecord } from "@/sync/components/WithRecord";

export default function ZoneRoute() {
  return (
    <WithRecord kind="zones" title="Zone">
      {(zone) => <ZoneSheet zone={zone} />}
    </WithRecord>
  );
}
