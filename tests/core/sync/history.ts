import { loadTrackPoints } from "@core/sync";
import { type Entry, fieldsOf } from "@core/sync/entry";
import { DAY_MS } from "@core/time";
import { memoryFiles } from "@tests/support/memoryFiles";
import {
  catchOf,
  launchOn,
  memoryServer,
  memoryStorage,
  momentOf,
  MORNING,
  SPOT,
  waypointOf,
} from "@tests/support/memorySync";
import assert from "node:assert";
import { randomUUID } from "node:crypto";

const KINDS = ["catches", "waypoints", "tracks"] as const;
/** Every write gives one of these a value that no other write does, so each can be followed. */
const FOLLOWED = {
  catches: ["lure", "note", "time"],
  waypoints: ["name", "note", "color"],
  tracks: ["name"],
};
const TYPED = ["lure", "note", "name"];

const textsIn = (value: unknown): string[] => String(value).match(/value \d+/g) ?? [];

class Fault extends Error {}

/** A phone whose disk fills up, whose clock is wrong, and which dies between any two writes. */
class Phone {
  stored = new Map<string, string>();
  files = memoryFiles();
  app: ReturnType<typeof launchOn>;
  run = { isDead: false };
  trouble: { kind: string; writesLeft: number } | null = null;
  /** Lets a reply that is on its way arrive, and waits for that sync to end. */
  finishSync = async () => {};
  seen = new Set<string>();
  gone = new Set<string>();

  constructor(readonly clockError: number) {
    this.restart();
  }

  restart() {
    this.run.isDead = true;
    const run = (this.run = { isDead: false });
    const beforeWrite = () => {
      if (run.isDead) throw new Fault();
      if (!this.trouble || this.trouble.writesLeft-- > 0) return;
      if (this.trouble.kind === "crash") [run.isDead, this.trouble] = [true, null];
      throw new Fault();
    };
    const guarded =
      (write) =>
      async (...inputs) => {
        beforeWrite();
        await write(...inputs);
      };
    const { read, write, removeFolder } = this.files;
    this.app = launchOn({
      storage: memoryStorage(this.stored, beforeWrite),
      files: { read, write: guarded(write), removeFolder: guarded(removeFolder) },
      newId: randomUUID,
    });
  }

  shown() {
    return KINDS.flatMap((kind) => this.app.list(kind).map((record) => ({ kind, id: record.id })));
  }
}

/** Plays steps on two phones and the real handler, and keeps its own account of what must result. */
export class History {
  server = memoryServer();
  phones = [new Phone(400 * DAY_MS), new Phone(-400 * DAY_MS)];
  requests = [];
  serial = 0;
  attempted = new Map<string, { kind: string; id: string }>();
  saved = new Set<string>();
  /** True once a phone has said that the deletion is saved. */
  deleted = new Map<string, boolean>();
  writes = new Map<unknown, any>();
  winners = new Map<string, unknown>();
  chunks = new Map<string, number>();
  faults = 0;
  restores = 0;
  restoreBackup = this.server.backUp();
  /** Texts that someone typed over with them in sight. Every other text must survive. */
  typedOver = new Set<string>();

  /** Resolves to whether the app reported success. */
  async attempt(action: Promise<unknown>) {
    try {
      await action;
      return true;
    } catch (error) {
      if (!(error instanceof Fault) && error.code !== "not-found") throw error;
      this.faults++;
      return false;
    }
  }

  newWrite(phone: Phone, id: string, name: string) {
    const serial = ++this.serial;
    const value = name === "time" ? MORNING + phone.clockError + serial : `value ${serial}`;
    const write = { phone, id, field: `${id} ${name}`, serial, isSaved: false, hasArrived: false };
    this.writes.set(value, write);
    const moved = () => ({ ...momentOf(value as number, { depthM: serial }), lat: serial / 100 });
    return { write, fields: name === "time" ? moved() : { [name]: value } };
  }

  laterOnSamePhone({ phone, field, serial }) {
    return [...this.writes.values()].filter(
      (other) => other.phone === phone && other.field === field && other.serial > serial,
    );
  }

  /** A field's winner is the last write to reach the server for the first time, unless its own phone has outdone it. */
  deliver(request) {
    const edits = request.changes.flatMap((change) => change.edits);
    for (const value of edits.flatMap(({ fields }) => Object.values(fields))) {
      const write = this.writes.get(value);
      if (!write || write.hasArrived) continue;
      write.hasArrived = true;
      const isOutdone = this.laterOnSamePhone(write).some(({ hasArrived }) => hasArrived);
      if (!isOutdone) this.winners.set(write.field, value);
    }
    return this.server.send(request);
  }

  async create(phone: Phone, kind, count: number) {
    const made = Array.from({ length: count }, () => {
      const id = randomUUID();
      this.attempted.set(id, { kind, id });
      const { write, fields } = this.newWrite(phone, id, FOLLOWED[kind][0]);
      const rest = {
        catches: catchOf(),
        waypoints: waypointOf(""),
        tracks: { startedAt: MORNING, distanceNm: 0 },
      };
      return { write, draft: { ...rest[kind], ...fields, id } };
    });
    if (
      !(await this.attempt(
        phone.app.create(
          kind,
          made.map(({ draft }) => draft),
        ),
      ))
    )
      return;
    for (const { write } of made) {
      write.isSaved = true;
      this.saved.add(write.id);
    }
  }

  async sync(phone: Phone, fate: string) {
    await phone.finishSync();
    let arrive, reachServer;
    const arrival = new Promise((resolve) => (arrive = resolve));
    const atServer = new Promise((resolve) => (reachServer = resolve));
    const { run } = phone;
    const syncing = this.attempt(
      phone.app.sync(async (request) => {
        if (run.isDead) throw new Fault();
        this.requests.push(request);
        if (fate === "lose request") throw new Fault();
        const reply = await this.deliver(request);
        assert.deepEqual(reply.rejections, []);
        if (fate === "lose reply") throw new Fault();
        reachServer();
        await arrival;
        return reply;
      }),
    );
    phone.finishSync = async () => {
      arrive();
      await syncing;
    };
    await (fate === "delay reply" ? Promise.race([atServer, syncing]) : phone.finishSync());
  }

  async play({ action, side, pick }) {
    const phone = this.phones[side];
    const choose = (options) => options[pick % options.length];
    // Straight after a restart a link can open a record that the logbook has not yet read.
    const target = choose(
      phone.app.replica.isLoaded
        ? phone.shown()
        : [...this.attempted.values()].filter(({ id }) => phone.seen.has(id)),
    );

    if (action === "create") await this.create(phone, choose(KINDS), 1);
    if (action === "import") await this.create(phone, "waypoints", 3);
    if (action === "edit" && target) {
      const names = FOLLOWED[target.kind];
      const name = names[(pick >> 4) % names.length];
      const [entry] = await phone.app.replica.recordStorage.read([target]);
      const shown = entry && fieldsOf(target.kind, entry as Entry)[name];
      for (const text of textsIn(shown)) this.typedOver.add(text);
      const { write, fields } = this.newWrite(phone, target.id, name);
      write.isSaved = await this.attempt(phone.app.update(target.kind, target.id, fields));
    }
    if (action === "delete" && target) {
      const isSaved = await this.attempt(phone.app.delete(target.kind, target.id));
      this.deleted.set(target.id, isSaved || this.deleted.get(target.id) === true);
    }
    // One phone records a track.
    const track = choose(this.phones[0].app.list("tracks"));
    if (action === "record" && track) {
      const index = this.chunks.get(track.id) ?? 0;
      const adding = this.phones[0].app.addTrackChunk(track.id, index, [{ ...SPOT, t: index }]);
      if (await this.attempt(adding)) this.chunks.set(track.id, index + 1);
    }
    if (/sync|reply|request/.test(action)) await this.sync(phone, action);
    if (action === "repeat" && this.requests.length > 0) await this.deliver(choose(this.requests));
    if (action === "crash" || action === "fill disk")
      phone.trouble = { kind: action, writesLeft: pick % 5 };
    if (action === "free disk") phone.trouble = null;
    if (action === "restart") phone.restart();
    if (action === "back up") this.restoreBackup = this.server.backUp();
    if (action === "restore") {
      this.restoreBackup();
      this.restores++;
    }
    if (action === "load") await phone.app.replica.load();

    for (const each of this.phones) {
      if (each.run.isDead) each.restart();
      this.checkNothingReturns(each);
    }
  }

  checkNothingReturns(phone: Phone) {
    const shown = phone.shown().map(({ id }) => id);
    for (const id of shown) {
      assert(!phone.gone.has(id), "a record came back");
      phone.seen.add(id);
    }
    if (!phone.app.replica.isLoaded) return;
    for (const id of phone.seen) {
      if (shown.includes(id)) continue;
      assert(this.deleted.has(id), "a record vanished");
      phone.gone.add(id);
    }
  }

  checkField(record, value, write) {
    const name = write.field.split(" ")[1];
    if (TYPED.includes(name)) {
      const texts = textsIn([record[name], record.otherTexts]);
      assert(texts.includes(value) || this.typedOver.has(value), "typed text was lost");
    }
    // After a restore, edits reach the server for the first time twice.
    if (this.restores > 0) {
      const shown = this.writes.get(record[name]);
      const isOutdone = shown && this.laterOnSamePhone(shown).some(({ isSaved }) => isSaved);
      assert(TYPED.includes(name) || !isOutdone, "an edit was undone");
    } else if (TYPED.includes(name)) {
      const isOutdone = this.laterOnSamePhone(write).some(({ isSaved }) => isSaved);
      assert(!isOutdone || !textsIn(record[name]).includes(value), "replaced text came back");
    } else {
      assert.equal(record[name], this.winners.get(write.field));
    }
  }

  /** Lets the trouble end and both phones sync, then checks what they hold. */
  async settleAndCheck() {
    const [first, second] = this.phones;
    for (const phone of [first, second, first, second, first]) {
      await phone.finishSync();
      phone.trouble = null;
      phone.restart();
      await this.sync(phone, "sync");
      this.checkNothingReturns(phone);
    }

    const [records, others] = this.phones.map(
      ({ app }) =>
        new Map<string, any>(KINDS.flatMap((kind) => [...app.replica.tables[kind].records] as any)),
    );
    assert.deepEqual(Object.fromEntries(records), Object.fromEntries(others));
    for (const id of this.saved)
      assert(records.has(id) || this.deleted.has(id), "a record was lost");
    for (const [id, record] of records) {
      assert(this.attempted.has(id), "a record was doubled");
      assert(!this.deleted.get(id), "a deletion did not stick");
      assert.equal(record.syncState, "synced");
      if (record.snapshot?.depthM) {
        assert.equal(record.snapshot.capturedAt, record.time);
        assert.equal(record.snapshot.depthM / 100, record.lat);
      }
    }
    for (const [value, write] of this.writes) {
      if (!write.isSaved || !records.has(write.id)) continue;
      assert(
        [write, ...this.laterOnSamePhone(write)].some((one) => one.hasArrived),
        "an edit was lost",
      );
      this.checkField(records.get(write.id), value, write);
    }
    for (const { kind, id, fields } of this.server.records.values()) {
      const isKept = records.has(kind === "trackChunks" ? (fields.trackId as string) : id);
      assert.equal(fields !== null, isKept, "the server disagrees with the phones");
    }
    for (const id of records.keys()) {
      const { kind } = this.attempted.get(id);
      assert(this.server.records.has(`${kind}/${id}`), "the server lacks a synced record");
    }
    for (const [id, count] of this.chunks) {
      for (const { app } of this.phones) {
        const times = (await loadTrackPoints(app.replica, id)).map(({ t }) => t);
        assert.deepEqual(times, records.has(id) ? [...Array(count).keys()] : []);
      }
    }
  }
}
