import { expect, test } from "./fixtures";

test.afterEach(({ phone }) => phone.standIn("/conditions", { scenario: "quiet" }));

test("a warning and a bar restriction lead the tab, and a failed feed is not 'no alerts'", async ({
  phone,
  page,
}) => {
  await phone.standIn("/conditions", { scenario: "warning" });
  await phone.open({ path: "/conditions" });
  await expect(page.getByRole("alert")).toContainText([
    /NWS Gale Warning until/,
    /Grays Harbor bar restricted/,
  ]);
  await expect(phone.panel("Marine alerts")).toContainText("gusts up to 50 kt");
  const bar = phone.panel(/^Grays Harbor bar$/);
  await expect(bar).toContainText("Restricted up to 40 ft. Add your boat to compare.");
  await expect(bar).toContainText(/Slack\d\d:\d\dMax ebb \d\d:\d\d\d\.\d kt.*Grays Harbor buoy/);
  await bar.getByRole("button").click();
  await expect(bar).toContainText("while the ebb runs over 2.0 kt, in seas up to 4 ft");

  await phone.standIn("/conditions", { scenario: "failing" });
  await phone.tab("Account");
  await phone.tab("Conditions");
  await expect(phone.text("NWS alerts: data unavailable.")).toBeVisible();
  await expect(phone.panel("Marine alerts")).toContainText("Data unavailable");
  await expect(phone.text(/None issued/)).toBeHidden();
  await expect(phone.panel(/^Bar report/)).toContainText("No restrictions at that time");
});
