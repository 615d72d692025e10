import { z } from "zod";
import { PHOTO_KINDS, photoNameSchema } from "../records";
import { defineEndpoint } from "./endpoint";

/** The size limit of a photo. It leaves room in a Firestore document, which holds 1 MiB. */
export const MAX_PHOTO_BYTES = 900_000;
export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTES / 3) * 4;
export const MAX_PHOTOS_CHECKED = 50;

/** How a JPEG starts: the bytes FF D8 FF in Base64. */
const JPEG_SIGNATURE = "/9j/";
/** The time limit for one photo: enough for a usual photo at 5 kB a second. */
const TRANSFER_TIMEOUT_MS = 120_000;
/** Enough for an export or an import to move photos one after another on a fast line. */
const TRANSFERS_PER_MINUTE = 600;

/** One photo: its record's kind and id, and its name in that record. */
export const photoAddressSchema = z.strictObject({
  kind: z.enum(PHOTO_KINDS),
  id: z.uuid(),
  name: photoNameSchema,
});
export type PhotoAddress = z.infer<typeof photoAddressSchema>;

export const photoKey = ({ kind, id, name }: PhotoAddress) => `${kind}_${id}_${name}`;

/** Says which of these photos the server has, so that none is sent twice. */
export const checkPhotos = defineEndpoint({
  path: "/photos/check",
  access: "account",
  request: z.strictObject({ photos: z.array(photoAddressSchema).min(1).max(MAX_PHOTOS_CHECKED) }),
  reply: z.object({ stored: z.array(photoAddressSchema) }),
});

/** Stores the reduced copy of a photo. The server's copy of its record must name it already. */
export const uploadPhoto = defineEndpoint({
  path: "/photos/upload",
  access: "account",
  request: photoAddressSchema.extend({
    jpeg: z
      .base64()
      .max(MAX_PHOTO_BASE64_LENGTH, `A photo is at most ${MAX_PHOTO_BYTES} bytes`)
      .startsWith(JPEG_SIGNATURE, "Not a JPEG"),
  }),
  reply: z.object({}),
  maxRequestBytes: MAX_PHOTO_BASE64_LENGTH + 1000,
  callsPerMinute: TRANSFERS_PER_MINUTE,
  timeoutMs: TRANSFER_TIMEOUT_MS,
});

export const downloadPhoto = defineEndpoint({
  method: "GET",
  path: "/photos/download",
  access: "account",
  request: photoAddressSchema,
  reply: z.instanceof(Uint8Array),
  replyType: "bytes",
  callsPerMinute: TRANSFERS_PER_MINUTE,
  timeoutMs: TRANSFER_TIMEOUT_MS,
});
