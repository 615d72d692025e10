import { ApiError } from "@core/api/errors";
import type { Address, CopyContent, ServerCopy } from "@core/api/sync";
import { fieldNames, type RecordKind } from "@core/records";
import { applyEdit, type Fields } from "@core/records/edits";
import { diffParts, mergesByParts } from "@core/records/parts";
import { addStamps, isApplied } from "@core/records/stamps";
import { tabulate } from "@core/util/collections";
import { CREATION, hasUnseenEdit, joinFieldStamps } from "./fieldStamps";
import { canTakeStatus, checkRecord } from "./merge";

type LiveCopy = CopyContent & { fields: Fields };

const isLive = (copy: CopyContent): copy is LiveCopy => copy.fields !== null;

/**
 * A restored server's record after a phone has sent its own copy again, or `current` itself when that
 * adds nothing. Either may hold edits that the other lacks. Throws the reason if the copy breaks a rule.
 */
export function mergeResent(
  uid: string,
  { kind, id }: Address,
  current: ServerCopy | undefined,
  resent: CopyContent,
): ServerCopy {
  if (current && addsNothing(current, resent)) return current;
  if (resent.fields && (resent.fields.id !== id || resent.fields.userId !== uid)) {
    throw new ApiError("forbidden", "This is not in your account.");
  }

  const copies = current ? latestCopies(kind, current, resent) : [resent];
  const [first, second] = copies.filter(isLive);
  const merged = second ? mergeFields(kind, first, second) : first?.fields;
  return {
    kind,
    id,
    fields: merged ? checkRecord(kind, current?.fields ?? {}, merged) : null,
    applied: addStamps(current?.applied, resent.applied),
    fieldStamps: joinFieldStamps(kind, fieldNames(kind), ...copies),
  };
}

function addsNothing(current: ServerCopy, { applied }: CopyContent): boolean {
  if (current.kind === "trackChunks" && current.fields) return true;
  // A copy stored before phones kept its history has no stamps to judge it by.
  return applied.length > 0 && applied.every((stamp) => isApplied(stamp, current.applied));
}

/** Leaves out a copy that the other has seen deleted, or a deletion that the other was created after. */
function latestCopies(kind: RecordKind, current: CopyContent, resent: CopyContent): CopyContent[] {
  const isCurrentNew = hasUnseenEdit(kind, CREATION, current, resent);
  const isResentNew = hasUnseenEdit(kind, CREATION, resent, current);
  if (isCurrentNew !== isResentNew) return [isCurrentNew ? current : resent];
  const deleted = [current, resent].find((copy) => !isLive(copy));
  return deleted ? [deleted] : [current, resent];
}

/** Each field comes from the copy that edited it last. Where both did, texts, lists and maps keep both. */
function mergeFields(kind: RecordKind, current: LiveCopy, resent: LiveCopy): Fields {
  const fields = { ...current.fields };
  const contested: string[] = [];
  for (const name of fieldNames(kind)) {
    if (!hasUnseenEdit(kind, name, current, resent)) fields[name] = resent.fields[name];
    else if (hasUnseenEdit(kind, name, resent, current)) contested.push(name);
  }
  if (contested.includes("status") && canTakeStatus(current.fields, resent.fields)) {
    fields.status = resent.fields.status;
  }
  const byParts = contested.filter(mergesByParts);
  return applyEdit(kind, fields, {
    fields: tabulate(byParts, (name) => resent.fields[name] ?? null),
    parts: tabulate(byParts, (name) => diffParts(name, null, resent.fields[name])),
  });
}
