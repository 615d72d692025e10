import { LogFilters } from "@/logbook/components/LogFilters";
import { setLogFilter, useLogFilter } from "@/logbook/filter";
import { useSeason } from "@/season/hooks/useSeason";
import { showTab } from "@/services/showTab";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { BestDaysCard, PersonalBestsCard } from "./BestCards";
import { SeasonCharts } from "./SeasonCharts";
import { PatternsCard } from "./PatternsCard";
import { TotalsCard, YearsCard } from "./TotalCards";

export function SeasonSheet() {
  return (
    <Screen kind="sheet" title="Season">
      <LogFilters hidesKind filter={useLogFilter()} onChange={setLogFilter} />
      <OnceLoaded>
        <SeasonCards />
      </OnceLoaded>
    </Screen>
  );
}

function SeasonCards() {
  const season = useSeason();
  if (season.totals.days === 0) return <NoFishing />;
  return (
    <>
      <TotalsCard {...season} />
      <PatternsCard {...season} />
      <BestDaysCard {...season} />
      <PersonalBestsCard {...season} />
      <YearsCard {...season.years} />
      <SeasonCharts {...season} />
    </>
  );
}

function NoFishing() {
  const { speciesId, days } = useLogFilter();
  return speciesId || days ? (
    <EmptyState
      icon="filter-off-outline"
      title="No fishing matches"
      message="Choose another species or other dates."
      action={{ label: "Clear filters", onPress: () => setLogFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="chart-bar"
      title="Your season starts with a day out"
      message="Record a track and log your catches, to see which water gives the most fish per hour."
      action={{ label: "Open the map", onPress: () => showTab("/") }}
    />
  );
}
