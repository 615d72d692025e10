import { expect } from "./fixtures";

export const ALL_SECTIONS = ["Conditions", "Water and structure", "Where to work", "Safety"];

/** Proposes the usual trip from the map, and stops short of Yes. */
export async function proposeUsualTrip(phone) {
  await phone.button("Plan trip").click();
  await phone.button("Find stops").click();
  await phone.button("Yes").waitFor();
}

export async function chartUsualTrip(phone) {
  await proposeUsualTrip(phone);
  await phone.button("Yes").click();
}

export function expectSections({ page }, titles) {
  const name = new RegExp(`^(${ALL_SECTIONS.join("|")})$`);
  return expect(page.getByRole("heading", { name })).toHaveText(titles);
}
