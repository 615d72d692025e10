import { ApiError } from "@core/api/errors";
import { checkPhotos, downloadPhoto, uploadPhoto } from "@core/api/photos";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { countPhotos, findStoredPhotos, readPhoto, writePhoto } from "./store";

/** Photos per account: stored at once, and checked, uploaded and downloaded in a Pacific day. */
export const PHOTO_LIMITS = { stored: 10_000, checks: 30_000, uploads: 1000, downloads: 2000 };

export function photoRoutes(platform: Platform, limits = PHOTO_LIMITS): Route[] {
  const { db } = platform;
  const charge = (uid: string, use: "checks" | "uploads" | "downloads", amount?: number) =>
    chargeDailyLimit(platform, { uid, what: `photo ${use}`, limit: limits[use] }, amount);

  return [
    accountRoute(checkPhotos, async ({ uid, input: { photos } }) => {
      await charge(uid, "checks", photos.length);
      return { stored: await findStoredPhotos(db, uid, photos) };
    }),
    accountRoute(uploadPhoto, async ({ uid, input: { jpeg, ...photo } }) => {
      await charge(uid, "uploads");
      if ((await countPhotos(db, uid)) >= limits.stored) {
        const most = limits.stored.toLocaleString("en-US");
        throw new ApiError("conflict", `An account holds ${most} photos. Remove some to add more.`);
      }
      await writePhoto(db, uid, photo, Buffer.from(jpeg, "base64"));
      return {};
    }),
    accountRoute(downloadPhoto, async ({ uid, input, response }) => {
      await charge(uid, "downloads");
      const bytes = await readPhoto(db, uid, input);
      response.type("image/jpeg").send(bytes);
      return bytes;
    }),
  ];
}
