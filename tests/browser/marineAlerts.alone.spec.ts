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

  await phone.standIn("/conditions", { scenario: "failing" });
  await phone.tab("Account");
  await phone.tab("Conditions");
  await expect(phone.text("NWS alerts: data unavailable.")).toBeVisible();
  await expect(phone.panel("Marine alerts")).toContainText("Data unavailable");
  await expect(phone.text(/None issued/)).toBeHidden();
  await expect(phone.panel(/^Bar report/)).toContainText("No restrictions at that time");
});
