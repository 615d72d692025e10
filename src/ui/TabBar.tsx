import type { BottomTabBarProps } from "expo-router/js-tabs";
import { memo } from "react";
import { Platform, View } from "react-native";
import { FONT } from "./fonts";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

const HEIGHT = 58;
/** VoiceOver does not announce a tab's role, so there it is a button. */
const ROLE = Platform.OS === "ios" ? "button" : "tab";

export interface Tab {
  name: string;
  title: string;
  icon: IconName;
}

interface Props extends Pick<BottomTabBarProps, "state" | "navigation" | "insets"> {
  tabs: readonly Tab[];
}

/**
 * The bar of tabs. The navigator's own draws every icon twice, three times over at each change of
 * screen, which is a large part of the wait.
 */
export function TabBar({ tabs, state, navigation, insets }: Props) {
  const styles = useStyles();
  const openName = state.routes[state.index].name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <TabButton key={tab.name} {...tab} isOpen={tab.name === openName} navigation={navigation} />
      ))}
    </View>
  );
}

const TabButton = memo(function TabButton({
  name,
  title,
  icon,
  isOpen,
  navigation,
}: Tab & Pick<Props, "navigation"> & { isOpen: boolean }) {
  const styles = useStyles();
  const color = isOpen ? "accent" : "muted";
  // The tab comes back as it was left, with its parameters.
  const open = () => isOpen || navigation.navigate(name, undefined, { merge: true });
  return (
    <Touchable role={ROLE} aria-selected={isOpen} style={styles.tab} onPress={open}>
      <Icon name={icon} size={26} color={color} />
      <Text color={color} allowFontScaling={false} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  tab: { flex: 1, height: HEIGHT - 1, alignItems: "center", paddingTop: 6, gap: 1 },
  title: { fontFamily: FONT.semibold, fontSize: 11.5, lineHeight: 16 },
}));
