import { useStore } from "@/services/useStore";
import { readTrackPoints, useTrackChunkCounts } from "@/sync";
import { recordingState } from "@/tracks/recording";
import type { Track, TrackPoint } from "@core/records";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

/** A track's points, which grow as it is recorded here or arrives from another device. */
export function useTrackPoints({ id, userId }: Track) {
  const live = useStore(recordingState, ({ journal }) =>
    journal?.head.id === id ? journal : null,
  );
  const { data, error, refetch } = useQuery<readonly TrackPoint[]>({
    queryKey: ["trackPoints", userId, id, useTrackChunkCounts(id).intact],
    queryFn: () => readTrackPoints(id),
    enabled: live === null,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  return { points: live?.points ?? data, live, error, refetch };
}
