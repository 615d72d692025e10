import { CautionList } from "@/conditions/components/CautionList";
import { Unavailable } from "@/conditions/components/PartCard";
import type { Loaded } from "@/conditions/hooks/useConditions";
import { useBoat } from "@/preferences/boat";
import { useNow } from "@/services/useNow";
import { Card, Divider } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { WeekReading } from "@/week/hooks/useWeek";
import type { Port } from "@core/chart";
import { CHECK_WEATHER, type MarineReport } from "@core/conditions";
import { assumedHandling } from "@core/records/boat";
import { localTime } from "@core/time";
import { MAX_RUN_NM } from "@core/trips/planner";
import { describeLastCheck, nameAlertsOn, weekGapCautions } from "@core/trips/week";
import { Fragment } from "react";
import { View } from "react-native";
import { EbbKey, WeekRow } from "./WeekRow";

const TITLE = "Which day?";

interface Props extends WeekReading {
  port: Port;
  report: Loaded<MarineReport>;
  /** The midnight that starts the chosen day. */
  chosen: number;
  onChoose(start: number): void;
}

export function WeekCard({ port, week, checkedAt, hasFailed, report, chosen, onChoose }: Props) {
  const now = useNow();
  const handling = useBoat() ?? assumedHandling(port);
  const firstOfOutlook = week?.days.find(({ isOutlook }) => isOutlook);
  return (
    <Card
      role="region"
      aria-label={TITLE}
      title={TITLE}
      aside="Hours on the grounds"
      style={{ gap: SPACE.xs }}
    >
      {week === undefined && <Loading label="Loading the week" />}
      {hasFailed && <Unavailable advice={CHECK_WEATHER} />}
      {week === null && !hasFailed && (
        <Text color="muted">
          {`There is no way there by water within ${MAX_RUN_NM} nm of ${port.name}. Choose other grounds, or another port.`}
        </Text>
      )}
      {week && (
        <>
          <View role="radiogroup" aria-label="Day">
            {week.days.map((day) => (
              <Fragment key={day.start}>
                {day === firstOfOutlook && (
                  <View style={{ gap: SPACE.xs, paddingTop: SPACE.xs }}>
                    <Divider />
                    <Row spread wrap>
                      <Text variant="small" color="muted">
                        Outlook, less certain
                      </Text>
                      {week.days.some(({ ebbs, fishing }) => fishing && ebbs?.length) && <EbbKey />}
                    </Row>
                  </View>
                )}
                <WeekRow
                  day={day}
                  name={
                    day.start <= now ? "Today" : localTime(day.start, port.timeZone).toFormat("ccc")
                  }
                  handling={handling}
                  alerts={report ? nameAlertsOn(day, report, now) : []}
                  isChosen={day.start === chosen}
                  onPress={() => onChoose(day.start)}
                />
              </Fragment>
            ))}
          </View>
          <CautionList cautions={weekGapCautions(week.days, port)} />
        </>
      )}
      <Text variant="small" color="muted">
        {describeLastCheck(checkedAt, now, port.timeZone)}
      </Text>
    </Card>
  );
}
