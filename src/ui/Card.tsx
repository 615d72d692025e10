import { View, type ViewProps } from "react-native";
import { layout, Row } from "./Row";
import { Text } from "./Text";
import { floatingLook, RADIUS, SPACE, themedStyles } from "./theme";

interface Props extends ViewProps {
  title?: string;
  /** Small print opposite the title, such as a source. */
  aside?: string;
  /** For a card over the chart. */
  floating?: boolean;
}

export function Card({ title, aside, floating, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, floating && styles.floating, style]} {...props}>
      {title !== undefined && (
        <Row spread wrap gap="xs">
          <Text variant="heading" style={layout.shrink}>
            {title}
          </Text>
          {aside !== undefined && (
            <Text variant="small" color="muted" style={layout.shrink}>
              {aside}
            </Text>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.surface, borderRadius: RADIUS.card, padding: 14, gap: SPACE.sm },
  floating: floatingLook(palette),
  divider: { height: 1, backgroundColor: palette.line },
}));
