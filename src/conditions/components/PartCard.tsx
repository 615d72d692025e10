import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import type { Part } from "@core/conditions";
import { DAY_MS, formatAgo, formatDate, formatDayAndClock } from "@core/time";
import type { ReactNode } from "react";

/** The age from which a date is shown, since a weekday would be ambiguous. */
const WEEKDAY_LIMIT_MS = 6 * DAY_MS;

interface Props<Data> {
  title: string;
  subtitle?: string;
  part: Part<Data>;
  zone: string;
  /** What happened and when, such as ["Issued", time]. */
  stamp(data: Data, fetchedAt: number): [string, number];
  /** Advice for the user when there is no data. */
  advice: string;
  /** Shown with or without data. */
  footer?: ReactNode;
  children(data: Data): ReactNode;
}

/** One feed's card, which always says where its data is from and how old it is. */
export function PartCard<Data>({
  title,
  subtitle,
  part,
  zone,
  stamp,
  advice,
  footer,
  children,
}: Props<Data>) {
  const hasData = part.status !== "unavailable";
  return (
    <Card
      role="region"
      aria-label={subtitle ? `${title}: ${subtitle}` : title}
      title={title}
      aside={hasData ? part.source : undefined}
    >
      {subtitle !== undefined && <Text variant="bodyStrong">{subtitle}</Text>}
      {hasData ? (
        <>
          <Stamp
            event={stamp(part.data, part.fetchedAt)}
            zone={zone}
            isStale={part.status === "stale"}
          />
          {children(part.data)}
        </>
      ) : (
        <Unavailable advice={advice} />
      )}
      {footer}
    </Card>
  );
}

function Stamp({
  event: [verb, time],
  zone,
  isStale,
}: {
  event: [string, number];
  zone: string;
  isStale: boolean;
}) {
  const ageMs = useNow() - time;

  const when = (ageMs > WEEKDAY_LIMIT_MS ? formatDate : formatDayAndClock)(time, zone);
  return (
    <Text variant={isStale ? "smallStrong" : "small"} color={isStale ? "caution" : "muted"}>
      {`${verb} ${when}, ${formatAgo(ageMs)}${isStale ? " · may be out of date" : ""}`}
    </Text>
  );
}

/** A card's text when its data is unavailable. */
export function Unavailable({
  lead = "Data unavailable.",
  advice,
}: {
  lead?: string;
  advice: string;
}) {
  return (
    <Text variant="small" color="muted">
      <Text variant="smallStrong">{lead}</Text> {advice}
    </Text>
  );
}
