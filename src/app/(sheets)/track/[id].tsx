import { TrackSheet } from "@/saved/components/TrackSheet";
import { WithRecord } from "@/sync/components/WithRecord";

export default function TrackRoute() {
  return (
    <WithRecord kind="tracks" title="Track">
      {(track) => <TrackSheet track={track} />}
    </WithRecord>
  );
}
