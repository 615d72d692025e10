import { MapLine } from "@/map/components/shapes";
import { provideServices } from "@/services";
import { render } from "@testing-library/react-native";

test("a line goes to the map again only when its points or its look have changed", () => {
  const Line = jest.fn(() => null);
  provideServices({ map: { Line } } as any);
  const lineTo = (lat: number, color: string) => (
    <MapLine
      points={[46, lat].map((end) => ({ lat: end, lon: -125 }))}
      color={color}
      width={1}
      zIndex={1}
    />
  );
  const { rerender } = render(lineTo(47, "red"));
  const counts = [lineTo(47, "red"), lineTo(48, "red"), lineTo(48, "blue")].map((line) => {
    rerender(line);
    return Line.mock.calls.length;
  });
  expect(counts).toEqual([1, 2, 3]);
});
