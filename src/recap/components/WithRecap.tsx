import { type ShownRecap, useRecap } from "@/recap/hooks/useRecap";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { dayKeySchema } from "@core/records/day";
import { router } from "expo-router";
import type { ReactNode } from "react";

interface Props {
  /** As a route gives it, so it may be no day at all. */
  day: string | undefined;
  children(shown: ShownRecap): ReactNode;
}

/** A sheet for a day's recap, or for the reason that there is none. */
export function WithRecap({ day, children }: Props) {
  const { data: key } = dayKeySchema.safeParse(day);
  if (!key) return <NoRecap />;
  return (
    <RecapLoader key={key} day={key}>
      {children}
    </RecapLoader>
  );
}

function RecapLoader({ day, children }: Props & { day: string }) {
  const { shown, error, refetch } = useRecap(day);
  if (shown) {
    const isEmpty = shown.log.entries.length === 0 && shown.log.tracks.length === 0;
    return isEmpty ? <NoRecap /> : children(shown);
  }
  return (
    <NoRecap>
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          title="This day’s track could not be read"
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      ) : (
        <Loading label="Adding up the day" />
      )}
    </NoRecap>
  );
}

const NOTHING_LOGGED = (
  <EmptyState
    icon="calendar-blank-outline"
    title="Nothing is logged for this day"
    message="A day gets its recap from a catch, an observation, a track or a completed trip."
    action={{ label: "Open the Logbook", onPress: () => router.dismissTo("/logbook") }}
  />
);

/** The sheet that stands in a recap's place. By default it says that nothing is logged. */
export function NoRecap({ children = NOTHING_LOGGED }: { children?: ReactNode }) {
  return (
    <Screen kind="sheet" title="Recap">
      <OnceLoaded>{children}</OnceLoaded>
    </Screen>
  );
}
