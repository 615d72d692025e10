import { syncRecords } from "@core/api/sync";
import type { Phone } from "@dev/stack/phone";
import { URLS } from "@dev/stack/place";
import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

/** Writes `[kind, fields, id]` records to the phone's account, as another phone would. */
export async function seedRecords({ page, account }: Phone, records: any[][]) {
  const changes = records.map(([kind, fields, id = randomUUID()]) => {
    return { kind, id, isDeleted: false, edits: [{ writer: randomUUID(), number: 1, fields }] };
  });
  const reply = await page.request.post(URLS.api + syncRecords.path, {
    headers: { Authorization: `Bearer ${account.idToken}` },
    data: { changes, cursor: {} },
  });
  expect((await reply.json()).rejections).toEqual([]);
}
