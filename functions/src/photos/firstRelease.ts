import { type ServerCopy, syncRecords, type SyncReply, type SyncRequest } from "@core/api/sync";
import { isPhotoKind, MAX_PHOTOS } from "@core/records";
import type { Call, Route } from "@functions/http/route";

/**
 * Shortens merged lists of photos in replies to the app's first release, which cannot read a record
 * with more than its form takes. That release is the one that sends no version.
 */
export function trimPhotosForFirstRelease(route: Route): Route {
  async function handle(call: Call): Promise<SyncReply> {
    const reply = (await route.handle(call)) as SyncReply;
    const { version } = call.input as SyncRequest;
    return version ? reply : { ...reply, copies: reply.copies.map(trimPhotos) };
  }
  return route.endpoint === syncRecords ? { ...route, handle } : route;
}

function trimPhotos<Copy extends { kind: string; fields: ServerCopy["fields"] }>(copy: Copy): Copy {
  const { kind, fields } = copy;
  if (!isPhotoKind(kind) || !Array.isArray(fields?.photos)) return copy;
  return { ...copy, fields: { ...fields, photos: fields.photos.slice(0, MAX_PHOTOS[kind]) } };
}
