import { PortDialog } from "@/chart/components/PortDialog";
import { findBoat } from "@/chart/myLocation";
import { choosePoint, choosePort } from "@/conditions/hooks/usePlace";
import type { Place } from "@/conditions/place";
import { rememberPort } from "@/preferences/ports";
import { explainError } from "@/services/api";
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { TOUCH } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { Touchable } from "@/ui/Touchable";
import { formatPosition, formatRange } from "@core/format/navigation";
import { distanceNm } from "@core/geo";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet } from "react-native";

/** Names the place, and opens the list of ports. */
export function PlaceTitle({ place: { port, point, position } }: { place: Place }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const chosen = point ? null : port;
  const range = point && port ? `${formatRange(distanceNm(port, point))} off ` : "";
  const name = port ? range + port.name : formatPosition(position);
  return (
    <>
      <Touchable
        aria-label={`${name}. Choose a port`}
        style={styles.button}
        onPress={() => setIsChoosing(true)}
      >
        <Row gap="xs">
          <Text
            variant={chosen ? "title" : "heading"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.title}
            style={layout.shrink}
          >
            {name}
          </Text>
          <Icon name="chevron-down" />
        </Row>
        {port && point && (
          <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE.title}>
            {formatPosition(point)}
          </Text>
        )}
      </Touchable>
      {isChoosing && (
        <PortDialog
          title="Conditions for"
          value={chosen?.id ?? null}
          onChoose={(id) => {
            rememberPort(id);
            choosePort(id);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function MyPositionButton() {
  const search = useMutation({
    mutationFn: () => findBoat(),
    onSuccess: (fix) => fix && choosePoint(fix),
    onError: (error) => showToast(explainError(error)),
  });
  return (
    <IconButton
      kind="soft"
      label="Conditions at my position"
      icon="crosshairs-gps"
      aria-busy={search.isPending}
      disabled={search.isPending}
      onPress={() => search.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "100%", flexShrink: 1, minHeight: TOUCH.least, justifyContent: "center" },
});
