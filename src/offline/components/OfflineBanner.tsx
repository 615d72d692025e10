import { useHomePort } from "@/chart/ports";
import { oceanState } from "@/ocean/manifest";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { formatClock, localDay, localTime } from "@core/time";

function describeAge(fetchedAt: number | null, now: number, zone: string): string {
  if (fetchedAt === null) return "no ocean data aboard";
  const day =
    fetchedAt < localDay(now, zone).start ? localTime(fetchedAt, zone).toFormat(", LLL d") : "";
  return `data as of ${formatClock(fetchedAt, zone)}${day}`;
}

export function OfflineBanner() {
  const styles = useStyles();
  const fetchedAt = useStore(oceanState, ({ manifest }) => manifest.fetchedAt);
  const age = describeAge(fetchedAt, useNow(), useHomePort().timeZone);
  if (useIsOnline()) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" color="caution" size={20} />
      <Text variant="smallStrong" color="caution" style={layout.shrink}>{`Offline – ${age}`}</Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    ...floatingLook(palette),
    backgroundColor: palette.cautionSoft,
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
}));
