import type { Origin } from "@/saved/hooks/useSavedList";
import { KINDS } from "@/saved/kinds";
import { IconButton } from "@/ui/Button";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text, TYPE } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH, usePalette } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { counted } from "@core/counted";
import { MAX_NAME_LENGTH } from "@core/records";
import { ordersOf, type SavedKind, type SavedOrder } from "@core/saved";
import { useState } from "react";
import { TextInput, View } from "react-native";

const ORDERS: Record<SavedOrder, string> = { newest: "Newest", name: "Name", nearest: "Nearest" };

interface Props {
  kind: SavedKind;
  count: number;
  origin: Origin;
  search: string;
  onSearch(text: string): void;
  order: SavedOrder;
  onOrder(order: SavedOrder): void;
}

export function ListTools({ kind, count, origin, search, onSearch, order, onOrder }: Props) {
  const styles = useStyles();
  const { muted } = usePalette();
  const [isChoosing, setIsChoosing] = useState(false);
  const tally = counted(count, KINDS[kind].noun);

  return (
    <View>
      <Row gap="xs" style={styles.search}>
        <Icon name="magnify" color="muted" />
        <TextInput
          aria-label={`Search ${kind}`}
          placeholder={`Search ${kind}`}
          placeholderTextColor={muted}
          value={search}
          onChangeText={onSearch}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {search !== "" && (
          <IconButton
            label="Clear search"
            icon="close"
            color="muted"
            onPress={() => onSearch("")}
          />
        )}
      </Row>
      <Row style={styles.caption}>
        <Text variant="small" color="muted" style={layout.fill}>
          {kind === "tracks" || count === 0 ? tally : `${tally} · from ${origin.name}`}
        </Text>
        <Touchable
          aria-label={`Sort by: ${ORDERS[order]}`}
          style={styles.order}
          onPress={() => setIsChoosing(true)}
        >
          <Text variant="smallStrong" color="accent">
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

const useStyles = themedStyles((palette) => ({
  search: { paddingLeft: SPACE.md, borderRadius: RADIUS.round, backgroundColor: palette.surface },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH.least,
    paddingHorizontal: SPACE.xs,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
  },
  caption: { paddingHorizontal: SPACE.xs },
  order: { flexDirection: "row", alignItems: "center", minHeight: TOUCH.least },
}));
