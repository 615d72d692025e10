import { useIsPro } from "@/access/entitlement";
import { useLegalAreas } from "@/chart/legalAreas";
import { PointMatch } from "@/layers/waterMatch/components/PointMatch";
import { useServedRegionIds } from "@/ocean";
import { useMapTime } from "@/ocean/timeline";
import { useDownloadAdvice } from "@/ocean/useDownloadAdvice";
import { openMyWater } from "@/preferences/myWater";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { useOutlook, usePointSamples } from "@/scoring/hooks/usePointData";
import { explainError } from "@/services/api";
import { Divider } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { timeZoneAt } from "@core/chart";
import type { LatLon } from "@core/geo";
import { absenceAt, describeAbsence } from "@core/ocean/layers";
import { router } from "expo-router";
import { HourlyScores } from "./HourlyScores";
import { WaterFigures, WeatherFigures } from "./KeyFigures";
import { OutOfRange } from "./OutOfRange";
import { ReadingList } from "./ReadingList";
import { ScoreDetails } from "./ScoreDetails";

export function SeaPoint({ point }: { point: LatLon }) {
  const time = useMapTime();
  const isPro = useIsPro();
  const { outlook, isAsking, error, retry } = useOutlook(point);
  const advice = useDownloadAdvice();
  const whyPartial = isAsking ? "The whole FishScore is on its way." : advice;
  const samples = usePointSamples(point, time);
  const legal = useLegalAreas();
  const species = useTargetSpecies(point);
  const isScored = species.scarcity !== "absent";
  const absence = absenceAt("sst", point, useServedRegionIds());
  const closure = legal.closedAreaAt(point, species.id) ?? legal.restrictedAreaAt(point);

  return (
    <>
      {absence && <Notice tone="info">{describeAbsence("sst", absence).sentence}</Notice>}
      {closure && (
        <Notice tone="caution" lead={`Inside ${closure.name}.`}>
          {closure.rule}
        </Notice>
      )}
      <PointMatch point={point} />
      {isScored && error && (
        <Notice
          tone="error"
          lead={outlook ? "The whole FishScore is unavailable." : "FishScore is unavailable."}
          action={{ label: "Try again", onPress: retry }}
        >
          {explainError(error)}
        </Notice>
      )}
      {isScored && outlook?.isPartial && !error && whyPartial && (
        <Notice tone="info">{whyPartial}</Notice>
      )}
      {!isScored ? (
        <OutOfRange place={point} />
      ) : outlook ? (
        <ScoreDetails species={species} outlook={outlook} time={time} zone={timeZoneAt(point)} />
      ) : (
        !error && <Loading label="Scoring this spot" />
      )}
      {samples && (
        <>
          {!(isPro && isScored) && <WaterFigures samples={samples} />}
          <Divider />
          <WeatherFigures samples={samples} />
          <Divider />
          {isScored && outlook && (
            <HourlyScores title="Hour by hour" point={point} scores={outlook.scores} />
          )}
          <ListRow
            icon="waves"
            title="Tides and forecast here"
            onPress={() => router.navigate({ pathname: "/conditions", params: point })}
          />
          {isPro && isScored && (
            <ListRow
              icon="tune-variant"
              title={`My water for ${species.name.toLowerCase()}`}
              onPress={() => openMyWater(species.id)}
            />
          )}
          <Divider />
          <ReadingList samples={samples} />
        </>
      )}
    </>
  );
}
