import { MapStatus } from "@/map/components/MapStatus";
import { Button } from "@/ui/Button";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

const onPress = jest.fn();
const EXTRAS = {
  Clock: { isWhole: true },
  Readout: { isWhole: true },
  Bar: { isPinned: false },
  Storm: { brief: "Storm, or closer" },
  Lightning: { press: { onPress } },
  Catch: { children: <Button label="Use my position" /> },
};

async function show(...names: string[]) {
  const banners = names.map((name) => (
    <MapStatus
      key={name}
      isPinned
      name={name}
      icon="flash"
      tone="caution"
      title={name}
      details={[`About ${name}`]}
      {...EXTRAS[name]}
    />
  ));
  render(<>{banners}</>);
  await act(async () => {});
}

const tap = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));
const inFull = () => screen.queryAllByText(/^About /).map(({ props }) => props.children.slice(6));

test("two warnings beside the clock show all their lines", async () => {
  await show("Clock", "Lightning", "Border");
  expect(inFull()).toEqual(["Clock", "Lightning", "Border"]);
});

test("more show a line each, and a tap gives one of them in full", async () => {
  const names = ["Clock", "Lightning", "Closed area", "Border", "Catch"];
  await show(...names);
  for (const name of names) expect(screen.getByText(name)).toBeVisible();
  expect(inFull()).toEqual(["Clock"]);

  await tap("Catch");
  expect(screen.getByText("Use my position")).toBeVisible();
  await tap("Border");
  expect(inFull()).toEqual(["Clock", "Border"]);
  await tap("Border");
  expect(inFull()).toEqual(["Clock"]);
});

test("a readout shortens no warning", async () => {
  await show("Lightning", "Border", "Readout");
  expect(inFull()).toEqual(["Lightning", "Border", "Readout"]);
});

test("a banner that can fold is whole while it is open, and a shortened one keeps its doubt", async () => {
  await show("Storm", "Closed area", "Border", "Bar");
  expect(inFull()).toEqual(["Bar"]);
  expect(screen.getByText("Storm, or closer")).toBeVisible();
});

test("a shortened banner does its own action on the second tap", async () => {
  await show("Lightning", "Closed area", "Border");
  await tap("Lightning");
  expect(onPress).not.toHaveBeenCalled();
  await tap("Lightning");
  expect(onPress).toHaveBeenCalledTimes(1);
});
