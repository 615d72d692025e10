import { callApi } from "@/services/api";
import { SpotList } from "@/spots/components/SpotList";
import { getManifest } from "@core/api/tiles";
import { render, screen } from "@testing-library/react-native";
import { connectPhone } from "@tests/support/phone";
import { server } from "@tests/support/phone/network";

connectPhone();

const whenEmpty = { "no data": { lead: "Too little data.", text: "Cloud may hide it." } };

test.each([
  ["lacks tiles", /needs a signal/, true],
  ["has every tile", /Cloud may hide it/, false],
])("with no signal, an empty search that %s says %s", async (_, reason, isBehind) => {
  server.hasSignal = false;
  await callApi(getManifest, {}).catch(() => {});
  const props: any = { search: { data: { spots: [], cause: "no data", isBehind } }, whenEmpty };
  render(<SpotList {...props} />);
  expect(screen.getByText(reason)).toBeVisible();
});
