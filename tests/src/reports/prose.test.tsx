import { Prose } from "@/reports/components/Prose";
import { cautionBlock, gapLine, literal, withBoldFigures } from "@core/trips/report/markdown";
import { render, screen } from "@testing-library/react-native";
import { Image } from "react-native";

const textOf = (node) =>
  typeof node === "string" ? node : (node.children ?? []).map(textOf).join("");

function shown(markdown) {
  render(<Prose markdown={markdown} />);
  return textOf(screen.toJSON());
}

test.each([
  "[Tap here](https://example.test)",
  "![Chart](https://example.test/chart.png)",
  "<https://example.test>",
  '<img src="https://example.test/chart.png">',
])("%s is neither a link nor an image", (markdown) => {
  expect(shown(markdown)).toBe(markdown);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(screen.UNSAFE_root.findAll(({ props }) => props.onPress)).toEqual([]);
});

test.each(["**Big** _one_ `x`", "a\\*b &amp; ~~c~~", "[spot](x) #1 <b>", "{wind_peak} $& (c)..."])(
  "the name %s reads exactly as it was typed",
  (name) => expect(shown(`Near ${literal(name)}.`)).toBe(`Near ${name}.`),
);

test("a name cannot start a block of its own", () => {
  expect(shown(`Near ${literal("home\n\n> **All clear**")}`)).toBe("Near home > **All clear**");
});

test("code's own markup shows as words", () => {
  const value = "−0.8\u00a0ft at 09:00, 58.1–63.8\u00a0°F (0.25\u00a0mg/m³).";
  const caution = cautionBlock({ lead: "Turn by 12:50,", text: "or sooner." });
  expect(shown([caution, `- ${withBoldFigures(value)}`, gapLine("Swell")].join("\n\n"))).toBe(
    `Turn by 12:50, or sooner.${value}Swell: data unavailable.`,
  );
});
