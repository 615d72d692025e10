import { formatLogDay, summarizeDay } from "@/logbook/looks";
import { useNow } from "@/services/useNow";
import { type CheckBox, useCheckBadge } from "@/sync/components/RecordRow";
import { SyncBadge } from "@/sync/components/SyncBadge";
import { Icon } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { LogDay } from "@core/logbook";
import { isFromTheWater } from "@core/logbook/dayLog";
import { router } from "expo-router";
import { View } from "react-native";

interface Props {
  group: LogDay;
  isOpen: boolean;
  /** Takes the place of the recap's button. */
  checkBox?: CheckBox;
  onPress(): void;
}

/** A day in the Logbook. It heads the card of its entries. */
export function DayRow({ group, isOpen, checkBox, onPress }: Props) {
  const styles = useStyles();
  const title = formatLogDay(group.day, useNow());
  const checkBadge = useCheckBadge(checkBox?.isChecked);
  const unsynced = group.entries
    .map(({ record }) => record)
    .filter((one) => one.syncState === "local");
  const worst = unsynced.find(({ rejection }) => rejection) ?? unsynced.at(0);

  return (
    <Row style={[styles.card, isOpen && styles.open]}>
      <Touchable aria-expanded={isOpen} style={styles.heading} onPress={onPress}>
        <Icon name={isOpen ? "chevron-down" : "chevron-right"} color="muted" />
        <View style={layout.fill}>
          <Row wrap>
            <Text variant="bodyStrong">{title}</Text>
            {!isOpen && worst && <SyncBadge record={worst} />}
          </Row>
          <Text variant="small" color="muted" numberOfLines={2}>
            {summarizeDay(group)}
          </Text>
        </View>
      </Touchable>
      {checkBox ? (
        <Touchable
          role="checkbox"
          aria-label={`All of ${title}`}
          aria-checked={checkBox.isChecked}
          style={layout.target}
          onPress={checkBox.onPress}
        >
          <IconBadge {...checkBadge} />
        </Touchable>
      ) : (
        group.entries.some(isFromTheWater) && (
          <Touchable
            aria-label={`Recap of ${title}`}
            style={[layout.target, styles.recap]}
            onPress={() => router.navigate(`/recap/${group.day}`)}
          >
            <Text
              variant="smallStrong"
              color="accent"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.button}
            >
              Recap
            </Text>
          </Touchable>
        )
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    marginTop: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: 14,
    borderRadius: RADIUS.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.surface,
    backgroundColor: palette.surface,
  },
  open: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomColor: palette.line,
  },
  heading: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  recap: { paddingHorizontal: 14, borderRadius: RADIUS.round, backgroundColor: palette.accentSoft },
}));
