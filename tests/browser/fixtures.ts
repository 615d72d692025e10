import { Phone } from "@dev/stack/phone";
import { test as base, expect } from "@playwright/test";

export { expect };

async function withPhone(page, run) {
  const phone = new Phone(page);
  await run(phone);
  expect(phone.crashes).toEqual([]);
}

export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ page }, run) => withPhone(page, run),
  async secondPhone({ browser }, run) {
    const context = await browser.newContext();
    await withPhone(await context.newPage(), run);
    await context.close();
  },
});
