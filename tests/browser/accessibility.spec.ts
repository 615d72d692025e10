import AxeBuilder from "@axe-core/playwright";
import { CLEAR_WATER, TUNA_WATER } from "@dev/ocean/landmarks";
import { choose, close, field, openPoint, pickFile, row } from "./controls";
import { expect, test } from "./fixtures";
import { flipLayers, legend, unfoldLegends } from "./oceanImage";

const THEMES = ["day", "dusk", "night"];

/** Makes a check that waits for a screen's last part and runs axe. Each call takes the next theme. */
function inspector(phone) {
  let turn = 0;
  return async (lastPart) => {
    const theme = THEMES[turn++ % THEMES.length];
    await phone.hook("chooseTheme", theme);
    await lastPart.first().waitFor();
    // Text that is still fading in has too little contrast.
    await phone.page.waitForFunction(() =>
      document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
    );
    const { violations } = await new AxeBuilder({ page: phone.page })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ["violations"] })
      .analyze();
    const faults = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ nodes }) => nodes.map(({ html, failureSummary }) => ({ html, failureSummary })));
    expect.soft(faults, `${lastPart} in the ${theme} theme`).toEqual([]);
  };
}

test("first launch, Account and every screen that a guest can open", async ({ phone, page }) => {
  const inspect = inspector(phone);
  await phone.open({ fresh: true });
  const steps = ["Continue as guest", "Pacific Northwest", "Newport, OR", "Continue", "Skip"];
  for (const text of ["I understand and accept", ...steps]) {
    await inspect(phone.text(text));
    await phone.text(text).click();
  }
  await inspect(legend(phone, "Sea temperature"));
  await phone.show({ south: 44.4, west: -124.7, north: 44.7, east: -123.9 });
  await phone.tapMap({ lat: 44.55, lon: -124.4 });
  await inspect(phone.panel("Closed area"));

  await phone.tab("Conditions");
  await inspect(phone.panel("Marine alerts"));
  await phone.tab("Account");
  await inspect(phone.text("Guest"));
  const sheets = [
    [/^Home port/, field(phone, "Search ports")],
    ["Sign in", field(phone, "Email address")],
    [/^Try Pro/, phone.text("Save 33%")],
    ...["Disclaimer", "Privacy", "Terms", "Credits"].map((name) => [
      name,
      page.getByRole("heading", { name, exact: true }),
    ]),
  ];
  for (const [button, lastPart] of sheets) {
    await phone.button(button).click();
    await inspect(lastPart);
    await close(phone);
  }
  await phone.button("Credits").click();
  await phone.button("Shoreline license").click();
  await inspect(page.getByRole("heading", { name: "Shoreline license" }));
  await phone.restart("/sign-in?email=skipper@blueseam.test");
  await inspect(field(phone, "Code"));
});

test("a busy map, and a trip from its plan to what is aboard", async ({ phone }) => {
  const inspect = inspector(phone);
  await phone.open({ as: "pro" });
  await phone.button("Layers").click();
  await inspect(phone.panel("Layers"));
  await close(phone);
  await openPoint(phone, TUNA_WATER);
  await inspect(phone.text("Hour by hour"));
  await phone.button("Use as WaterMatch reference").click();
  await flipLayers(phone, "Lightning", "Temperature breaks");
  await inspect(phone.button("More tools"));
  await phone.button("More tools").click();
  await unfoldLegends(phone);
  await inspect(legend(phone, "Lightning"));

  await phone.button("Plan trip").click();
  await inspect(phone.button("Find stops"));
  await phone.button(/^Your boat/).click();
  await inspect(phone.button("Save"));
  await close(phone);
  const steps = [
    ["Find stops", phone.button("Yes")],
    ["Yes", phone.panel("Sources")],
    ["Trip plan", phone.button("Export as GPX")],
  ];
  for (const [button, lastPart] of steps) {
    await phone.button(button).click();
    await inspect(lastPart);
  }
  await phone.button("Save for offshore").last().click();
  await phone.button("See what is aboard").click();
  await inspect(phone.button("Refresh"));
});

test("the Logbook, Saved, their forms and the checkout", async ({ phone, page }) => {
  const inspect = inspector(phone);
  async function inspectAndSave() {
    await inspect(phone.button("Save"));
    await phone.button("Save").click();
  }

  await phone.open({ as: "free" });
  await phone.button("Record track").click();
  await inspect(phone.button("Continue"));
  await phone.button("Continue").click();
  await phone.button("Stop track").waitFor();
  await phone.button("Log catch").click();
  await phone.button("Details").click();
  await choose(phone, "Albacore");
  await inspectAndSave();
  await phone.hook("moveBoat", TUNA_WATER);
  await phone.button("Observation").click();
  await choose(phone, "Bait ball");
  await inspectAndSave();
  for (const name of ["Stop track", "Stop and save", "View"]) await phone.button(name).click();
  await inspectAndSave();
  await openPoint(phone, { ...CLEAR_WATER, lon: CLEAR_WATER.lon + 0.4 });
  await phone.button("Save waypoint").click();
  await inspectAndSave();

  await phone.tab("Saved");
  await inspect(row(phone, "Waypoint 1"));
  await phone.button("Import").click();
  await inspect(phone.button("Choose a file"));
  await pickFile(phone, "marks.csv", "Name,Lat,Lon\nReef,46.8,-124.3");
  await inspect(phone.button("Import 1 mark"));
  await close(phone);
  await choose(phone, "Zones");
  await phone.button("Draw a zone").click();
  await inspect(phone.button("Save zone"));
  await phone.show({ south: 45, west: -126, north: 46, east: -125 });
  for (const [lat, lon] of [
    [45.7, -125.8],
    [45.7, -125.3],
    [45.4, -125.3],
  ])
    await phone.tapMap({ lat, lon });
  await phone.button("Save zone").click();
  await inspectAndSave();

  await phone.tab("Logbook");
  await inspect(row(phone, "Albacore"));
  await row(phone, "Albacore").click();
  await inspect(phone.button("Edit"));
  await close(phone);
  await phone
    .button(/^Recap of/)
    .first()
    .click();
  await inspect(phone.text("Crew and notes"));
  await phone.button("Share").click();
  await inspect(phone.button("Share picture"));
  await close(phone);
  await close(phone);

  await phone.tab("Account");
  await phone.button("Delete account").click();
  await inspect(phone.button("Delete my account"));
  await close(phone);
  await phone.button(/^Try Pro/).click();
  await phone.button("Subscribe on web").click();
  await inspect(page.locator("iframe"));
});
