import type { RangeOrigin } from "@/saved/hooks/useSavedList";
import { KINDS } from "@/saved/kinds";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { SearchField } from "@/ui/SearchField";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { SPACE, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { counted } from "@core/format/units";
import { ordersOf, type SavedKind, type SavedOrder } from "@core/saved";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

const ORDERS: Record<SavedOrder, string> = { newest: "Newest", name: "Name", nearest: "Nearest" };

interface Props {
  kind: SavedKind;
  count: number;
  origin: RangeOrigin;
  search: string;
  onSearch(text: string): void;
  order: SavedOrder;
  onOrder(order: SavedOrder): void;
}

export function ListTools({ kind, count, origin, search, onSearch, order, onOrder }: Props) {
  const [isChoosing, setIsChoosing] = useState(false);
  const tally = counted(count, KINDS[kind].noun);

  return (
    <View>
      <SearchField label={`Search ${kind}`} value={search} onChange={onSearch} />
      <Row spread wrap style={styles.caption}>
        <Text variant="small" color="muted" style={layout.shrink}>
          {kind === "tracks" || count === 0 ? tally : `${tally} · from ${origin.name}`}
        </Text>
        <Touchable
          aria-label={`Sort by: ${ORDERS[order]}`}
          style={styles.order}
          onPress={() => setIsChoosing(true)}
        >
          <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={MAX_TEXT_SCALE.button}>
            {ORDERS[order]}
          </Text>
          <Icon name="chevron-down" color="accent" size={20} />
        </Touchable>
      </Row>
      {isChoosing && (
        <ChoiceDialog
          title="Sort by"
          choices={ordersOf(kind).map((value) => ({ value, label: ORDERS[value] }))}
          value={order}
          onChoose={onOrder}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { rowGap: 0, paddingHorizontal: SPACE.xs },
  order: { flexDirection: "row", alignItems: "center", minHeight: TOUCH.least },
});
