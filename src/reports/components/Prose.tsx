import { FONT } from "@/ui/fonts";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { SPACE, themedStyles } from "@/ui/theme";
import type { ReactNode } from "react";
import { Text as Span, View } from "react-native";
import Markdown, { hasParents, MarkdownIt, type RenderRules } from "react-native-markdown-display";

// Links, images and HTML are never parsed, so whatever looks like one stays text.
const parser = MarkdownIt("zero").enable(["list", "blockquote", "emphasis", "escape"]);

const RULES: RenderRules = {
  paragraph: ({ key }, children, parents) =>
    hasParents(parents, "blockquote") ? children : <View key={key}>{children}</View>,
  blockquote: ({ key }, children) => (
    <Notice key={key} tone="caution">
      {children}
    </Notice>
  ),
  list_item: ({ key }, children) => <Item key={key}>{children}</Item>,
  textgroup: ({ key }, children, parents) =>
    hasParents(parents, "blockquote") ? (
      children
    ) : (
      <Text key={key} selectable>
        {children}
      </Text>
    ),
  text: ({ content }) => content,
  strong: ({ key }, children) => (
    <Span key={key} style={{ fontFamily: FONT.semibold }}>
      {children}
    </Span>
  ),
  em: ({ key }, children) => (
    <Text key={key} variant="smallStrong" color="muted">
      {children}
    </Text>
  ),
};

export function Prose({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useStyles()}>
      {markdown}
    </Markdown>
  );
}

function Item({ children }: { children: ReactNode }) {
  return <View style={useStyles().item}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  body: { gap: SPACE.md },
  bullet_list: { gap: SPACE.md },
  item: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: palette.line },
}));
