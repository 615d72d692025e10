import { ApiError } from "@core/api/errors";
import { getLegalAreas, publishLegalAreas } from "@core/api/legalAreas";
import type { LegalData, Shape } from "@core/chart/legalSchemas";
import { FULL_DETAIL_ZOOM, isClosedPath, pointsOf } from "@core/chart/paths";
import { unpackShape } from "@core/chart/shapes";
import { boundsContain, latLonSchema } from "@core/geo";
import { callerOf, createCallerLimit } from "@functions/http/callerLimit";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { createHash, timingSafeEqual } from "node:crypto";
import { fetchEdition, writeEdition } from "./store";

/** A phone downloads each edition once, but many guests can share one network address. */
const MAX_DOWNLOADS_PER_DAY = 100;
const MAX_PUBLICATIONS_PER_DAY = 100;
const MIN_KEY_LENGTH = 32;

/** `operatorKey` gives the secret with which the operator publishes. */
export function legalRoutes(platform: Platform, operatorKey: () => string): Route[] {
  const downloads = createCallerLimit(MAX_DOWNLOADS_PER_DAY, "downloads of the legal areas");
  const publications = createCallerLimit(MAX_PUBLICATIONS_PER_DAY, "publications");
  return [
    route(getLegalAreas, async ({ input: { heldVersion }, uid, request }) => {
      const edition = await fetchEdition(platform);
      if (!edition) return { version: null };
      const { version } = edition;
      if (version === heldVersion) return { version };

      const caller = callerOf(uid, request);
      downloads.refuseIfReached(caller);
      downloads.add(caller, 1);
      return { version, edition };
    }),

    route(publishLegalAreas, async ({ input: { data }, request }) => {
      requireOperator(request.get("authorization") ?? "", operatorKey());
      publications.refuseIfReached("operator");
      publications.add("operator", 1);
      requireIntactShapes(data);
      return { version: await writeEdition(platform, data) };
    }),
  ];
}

function requireOperator(authorization: string, key: string): void {
  if (key.length < MIN_KEY_LENGTH)
    throw new Error(`The setting OPERATOR_KEY needs at least ${MIN_KEY_LENGTH} characters.`);
  const digestOf = (text: string) => createHash("sha256").update(text).digest();
  if (!timingSafeEqual(digestOf(authorization), digestOf(`Bearer ${key}`)))
    throw new ApiError("forbidden", "Publishing needs the operator's key.");
}

/** Decodes every shape, so that no phone is sent one that it would misread. */
function requireIntactShapes({ areas, reefs, fathomLines, borders }: LegalData): void {
  const broken =
    [...areas, ...reefs].find(({ shape }) => !isIntact(shape, "rings")) ??
    [...fathomLines, ...borders].find(({ shape }) => !isIntact(shape, "lines"));
  if (broken) throw new ApiError("invalid", `data: The shape of ${broken.name} is broken.`, "data");
}

function isIntact(shape: Shape, form: "rings" | "lines"): boolean {
  const { paths, holes } = unpackShape(shape);
  return [...paths, ...holes].every(
    (path) =>
      (form === "lines" || isClosedPath(path)) &&
      pointsOf(path.runs, FULL_DETAIL_ZOOM).every(
        (point) => boundsContain(shape.bounds, point) && latLonSchema.safeParse(point).success,
      ),
  );
}
