import { PreviewPicture } from "@/billing/components/PreviewPicture";
import { PREVIEWS } from "@/billing/previews";
import { SWITCHES } from "@/ocean/layerSwitches";
import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

test("the Paywall has a preview of every Pro layer", () => {
  const proLayers = Object.values(SWITCHES).filter(({ isPremium }) => isPremium);
  expect(PREVIEWS.map(({ name }) => name).sort()).toEqual(
    [...proLayers.map(({ name }) => name), "WaterMatch"].sort(),
  );
});

test.each(PREVIEWS)("the picture of $name spans much of its scale", (preview) => {
  render(<PreviewPicture {...preview} />);
  const drawn = screen.UNSAFE_getAllByType(Path).filter(({ props }) => props.d);
  expect(new Set(drawn.map(({ props }) => props.fill)).size).toBeGreaterThan(10);
});
