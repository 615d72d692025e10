import { MapMarker } from "@/map/components/shapes";
import { provideServices } from "@/services";
import { chooseTheme, useThemeName } from "@/ui/theme";
import { act, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Text, View } from "react-native";

/** Like a phone's marker, it keeps the look that it had when it was drawn. */
function Marker() {
  const [drawnIn] = useState(useThemeName());
  return <Text>{drawnIn}</Text>;
}

test("a marker whose children stay the same is drawn again in a new theme", async () => {
  provideServices({ map: { Marker } } as any);
  chooseTheme("day");
  render(
    <MapMarker point={{ lat: 46, lon: -125 }} label="Stop 1" zIndex={1}>
      <View />
    </MapMarker>,
  );
  await act(async () => chooseTheme("night"));
  expect(screen.getByText("night")).toBeTruthy();
});
