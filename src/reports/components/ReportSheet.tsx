import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { SmallPrint } from "@/trips/components/SmallPrint";
import { useTimedTrip } from "@/trips/timedTrips";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { isConfirmed } from "@core/records";
import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";
import { TripHeading } from "./TripHeading";
import { TripReports } from "./TripReports";

interface Props {
  tripId: string;
  /** The main action, for as long as the trip is charted. */
  footer: ReactNode;
}

export function ReportSheet({ tripId, footer }: Props) {
  const trip = useTimedTrip(tripId);
  const scroller = useRef<ScrollView>(null);
  return (
    <Screen
      kind="sheet"
      title="Report"
      scrollRef={scroller}
      footer={trip?.status === "charted" ? footer : undefined}
    >
      {trip && isConfirmed(trip) ? (
        <>
          <TripHeading trip={trip} />
          <TripReports trip={trip} scrollToTop={() => scroller.current?.scrollTo({ y: 0 })} />
          <SmallPrint trip={trip} />
        </>
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="text-box-outline"
            title="No trip to report on"
            message="Chart a trip, and its report is written for you."
            action={{ label: "Plan a trip", onPress: () => router.replace("/plan") }}
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}
