import { useCrowdsChart } from "@/map/crowding";
import {
  type Status,
  STATUS_TONES,
  toggleStatus,
  useIsStatusOpen,
  useShortening,
  useStatuses,
} from "@/map/statuses";
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, useIsNarrow, usePalette } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props extends Status {
  /** The banner's first line. Without it, only the children are shown. */
  title?: string;
  /** The one line to show among many banners, where the title would mislead without the details. */
  brief?: string;
  details?: readonly string[];
  /** A button at the end of the line. */
  trailing?: ReactNode;
  press?: { label?: string; onPress(): void };
  children?: ReactNode;
}

/** A banner over the chart. Among many, it shows its first line until it is tapped. */
export function MapStatus(props: Props) {
  const isOpen = useIsStatusOpen(props);
  const { isShortening, isInFull, toggle } = useShortening(props);
  const { name, icon, tone, title, brief = title, details = [], trailing, press, children } = props;
  if (!isOpen) return null;
  const hasButtons = Boolean(trailing || children);
  const hasMore = title !== undefined && (details.length > 0 || hasButtons);
  if (!isShortening || !hasMore) return <Banner {...props} />;
  if (!isInFull) {
    const more = <Icon name="chevron-down" color={STATUS_TONES[tone].ink} size={20} />;
    return (
      <Banner
        {...{ name, icon, tone }}
        title={brief}
        isOneLine
        trailing={more}
        press={{ onPress: toggle }}
      />
    );
  }

  function shortenAndPress() {
    toggle();
    press?.onPress();
  }
  // A button must not hold other buttons.
  return <Banner {...props} press={hasButtons ? press : { ...press, onPress: shortenAndPress }} />;
}

function Banner(props: Props & { isOneLine?: boolean }) {
  const { name, icon, tone, title, details, trailing, press, children, isOneLine } = props;
  const isNarrow = useIsNarrow();
  const palette = usePalette();
  const { ink, fill } = STATUS_TONES[tone];
  const look = [styles.banner, floatingLook(palette), { backgroundColor: palette[fill] }];
  const content = (
    <>
      {title !== undefined && (
        <Row style={styles.line}>
          {!isNarrow && <Icon name={icon} color={ink} size={20} />}
          <View style={[layout.grow, layout.shrink]}>
            <Text variant="smallStrong" color={ink} numberOfLines={isOneLine ? 1 : undefined}>
              {title}
            </Text>
            {details?.map((detail) => (
              <Text key={detail} variant="small" color={tone === "plain" ? "muted" : ink}>
                {detail}
              </Text>
            ))}
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </Row>
      )}
      {children}
    </>
  );
  return (
    <View role="status" aria-label={name} style={styles.frame} onLayout={useCrowdsChart(name)}>
      {press ? (
        <Touchable aria-label={press.label} style={styles.target} onPress={press.onPress}>
          <View style={look}>{content}</View>
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
    </View>
  );
}

/** A row of icons, shown when the banners do not all fit. Each opens or closes its banner. */
export function FoldedStatuses() {
  return useStatuses().isCrowded ? <StatusIcons /> : null;
}

function StatusIcons() {
  const palette = usePalette();
  const { foldable, unfolded } = useStatuses();
  return (
    <Row
      style={[floatingLook(palette), { gap: 0, borderRadius: RADIUS.round }]}
      onLayout={useCrowdsChart("Folded banners")}
    >
      {foldable.map(({ name, icon, tone }) => {
        const isOpen = name === unfolded;
        const { ink, fill } = STATUS_TONES[tone];
        return (
          <IconButton
            key={name}
            kind="soft"
            icon={icon}
            label={name}
            aria-expanded={isOpen}
            color={isOpen ? "surface" : ink}
            style={{ backgroundColor: palette[isOpen ? ink : fill] }}
            onPress={() => toggleStatus(name)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  banner: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.card },
  // The target reaches past the banner, so that one of a single line is still 44 pt high.
  target: { paddingVertical: 6, marginVertical: -6 },
  line: { gap: 6 },
  trailing: { margin: -SPACE.xs, marginRight: -SPACE.sm },
});
