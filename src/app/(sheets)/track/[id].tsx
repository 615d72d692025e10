import { WithRecord } from "@/sync/components/WithRecord";
import { TrackSheet } from "@/tracks/components/TrackSheet";

export default function TrackRoute() {
  return (
    <WithRecord kind="tracks" title="Track">
      {(track) => <TrackSheet track={track} />}
    </WithRecord>
  );
}
