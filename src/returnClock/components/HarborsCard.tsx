import { useUnits } from "@/preferences";
import { homePort } from "@/preferences/ports";
import { chooseHarbor } from "@/returnClock/corrections";
import { readHarbor } from "@/returnClock/surroundings";
import { Card } from "@/ui/Card";
import { ChoiceList } from "@/ui/ChoiceList";
import { Loading } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import type { Port } from "@core/chart";
import { formatRange } from "@core/format/navigation";
import { distanceNm } from "@core/geo";
import { entranceKey, HARBOR_REACH_NM, portsInReach } from "@core/offline";
import { MINUTE_MS } from "@core/time";
import { adviseOnBar, knownPort } from "@core/trips/planner";
import {
  type ClockInputs,
  describeRunIn,
  findWayIn,
  homeSpeedKt,
  planRunIn,
  type ReturnClock,
  type RunIn,
} from "@core/trips/returnClock";
import { yieldToScreen } from "@core/util/steps";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { sortBy, uniqBy } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";

const TITLE = "Harbors in reach";

/** The run to each harbor in reach. Choosing one sets the clock for it. */
export function HarborsCard({ clock: { inputs, leaveNow } }: { clock: ReturnClock }) {
  const units = useUnits();
  const { voyage, harbor, fuel, now } = inputs;
  const { data, isError, refetch } = useQuery({
    queryKey: ["harbors", Math.floor(now / MINUTE_MS), voyage, homeSpeedKt(inputs), fuel],
    queryFn: () => planRunsIn(inputs),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const others = (data ?? []).filter(
    (run) => entranceKey(run.harbor.port) !== entranceKey(harbor.port),
  );
  const choices = sortBy([leaveNow, ...others], ["distanceNm"]).map((run) => {
    const { id, name, state } = run.harbor.port;
    return {
      value: id,
      label: `${name}, ${state} · ${formatRange(run.distanceNm)}`,
      detail: upperFirst(describeRunIn(inputs, run, units)),
    };
  });
  return (
    <Card title={TITLE} aside="If you leave now">
      <ChoiceList
        title={TITLE}
        choices={choices}
        value={harbor.port.id}
        onChoose={(id) => void chooseHarbor(knownPort(id))}
      />
      {isError ? (
        <Notice tone="error" action={{ label: "Try again", onPress: () => void refetch() }}>
          The other harbors could not be worked out.
        </Notice>
      ) : (
        !data && <Loading label="Finding other harbors" />
      )}
      <Text variant="small" color="muted">
        {`An entrance may be restricted, or unfit for a stranger. ${adviseOnBar(harbor.port)}`}
      </Text>
    </Card>
  );
}

async function planRunsIn(inputs: ClockInputs): Promise<RunIn[]> {
  const runs = [];
  for (const port of portsToOffer(inputs)) {
    // A way around land takes a search, so taps get their turn between harbors.
    await yieldToScreen();
    if (findWayIn(port, inputs.voyage.fix).isGuessed) continue;
    runs.push(planRunIn(inputs, await readHarbor(port)));
  }
  return runs;
}

/** The ports in reach and those that the boat may have come from, so that a choice can be undone. */
function portsToOffer({ voyage }: ClockInputs): Port[] {
  const home = distanceNm(homePort(), voyage.fix) <= HARBOR_REACH_NM ? [homePort()] : [];
  return uniqBy([knownPort(voyage.firstPortId), ...home, ...portsInReach(voyage.fix)], entranceKey);
}
