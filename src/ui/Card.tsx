import { View, type ViewProps } from "react-native";
import { Icon, type IconName } from "./Icon";
import { layout, Row } from "./Row";
import { Text } from "./Text";
import { floatingLook, RADIUS, SPACE, themedStyles } from "./theme";

interface Props extends ViewProps {
  title?: string;
  icon?: IconName;
  /** Small print opposite the title, such as a source. */
  aside?: string;
  /** Adds a shadow, for a card over the map. */
  floating?: boolean;
}

export function Card({ title, icon, aside, floating, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, floating && styles.floating, style]} {...props}>
      {title !== undefined && (
        <Row spread wrap gap="xs">
          <Row style={layout.shrink}>
            {icon && <Icon name={icon} color="accent" />}
            <Text variant="heading" style={layout.shrink}>
              {title}
            </Text>
          </Row>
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
