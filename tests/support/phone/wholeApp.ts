import { rootLog } from "@/services/log";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { PHONE } from "../views";
import { StyleSheet } from "react-native";

// Drives the whole app through its screens, for a test that has imported the production entry.

rootLog.enable();
rootLog.setSeverity("warn");
const troubles = [jest.spyOn(console, "log"), jest.spyOn(console, "error")];
jest.spyOn(console, "debug").mockImplementation();

const natives = (matches) =>
  screen.UNSAFE_root.findAll((view) => typeof view.type === "string" && matches(view));
export const withProp = (name) => natives(({ props }) => props[name] !== undefined);
const isText = (child) => typeof child === "string";
const laidOut = new WeakSet();

/** Every view fills the phone, but for banners and rows, which would then crowd out the map's controls. */
function sizeOf({ props: { role, style } }) {
  const isLine = role === "status" || StyleSheet.flatten(style)?.flexDirection === "row";
  return isLine ? { width: 200, height: 44 } : PHONE;
}

/** Lets the app finish what it began, then fails on a warning or on text outside a `Text`. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(async () => {
    for (const view of withProp("onLayout").filter((one) => !laidOut.has(one))) {
      laidOut.add(view);
      view.props.onLayout({
        persist() {},
        nativeEvent: { layout: { x: 0, y: 0, ...sizeOf(view) } },
      });
    }
    await jest.advanceTimersByTimeAsync(200);
  });
  const bareText = natives(({ type, children }) => type !== "Text" && children.some(isText));
  expect(bareText.map(({ children }) => children.filter(isText))).toEqual([]);
  expect(troubles.flatMap((spy) => spy.mock.calls)).toEqual([]);
}

/** The topmost element with this text. It throws, with all the text on screen, if there is none. */
export function see(text: string | RegExp) {
  const found = screen.queryAllByText(text).at(-1);
  if (found) return found;
  const shown = screen.queryAllByText(/\w/).flatMap(({ children }) => children.filter(isText));
  throw new Error(`"${text}" is not among: ${shown.join(" | ")}`);
}

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? see(name));
    await settle();
  }
}

/** Sends an event as the native map does. */
export async function onMap(event, nativeEvent = {}) {
  await act(async () => withProp("initialRegion")[0].props[event]({ nativeEvent }));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function renderApp() {
  renderRouter("./src/app");
  await settle();
}
