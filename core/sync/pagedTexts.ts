import { chunk } from "es-toolkit/array";
import { IdMap, IdNumbers } from "./idMaps";
import { type Line, Page } from "./page";

/** The part of AsyncStorage that is used. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/**
 * Page sizes in characters. A page takes new records up to `full`, and lets them grow up to `most`.
 */
const PAGE_SIZE = { full: 32_000, most: 64_000 };
/** How many keys one call reads: few enough not to hold up the screen. */
const KEYS_PER_READ = { pages: 8, singles: 200 };

/** Escapes line breaks, which only a damaged text has, so that it fits on one line of a page. */
const onOneLine = (text: string) => (text.includes("\n") ? JSON.stringify(text) : text);

interface Options {
  storage: Storage;
  newId(): string;
  /** The start of every page's key. */
  prefix: string;
  /** The start of the keys under which the first release stored one record each. */
  singlesPrefix: string;
  /** Runs on finding a page that has lost records, before that page can be written again. */
  onDamage(): Promise<void>;
}

/** One kind's records as texts by id, stored in pages of bounded size. Takes one write at a time. */
export class PagedTexts {
  private readonly pages = new Map<string, Page>();
  private readonly numbers = new IdNumbers();
  /** The page that each record was last on. */
  private readonly homes = new IdMap<Page>(this.numbers);
  private readonly damagedKeys: string[] = [];
  /** The key of the page that takes new records. */
  private fillingKey = "";
  private revision = 0;
  private opening: Promise<void> | null = null;

  constructor(private readonly options: Options) {}

  /** The id of every record, and of any that has been removed since the pages were opened. */
  async ids(): Promise<string[]> {
    await this.open();
    return this.numbers.ids.slice();
  }

  /** Reads the pages once. After a failure, the next call tries again. */
  open(): Promise<void> {
    return (this.opening ??= this.readPages().catch((error) => {
      this.opening = null;
      throw error;
    }));
  }

  /** A record's text, or null. The pages must be open. */
  get(id: string): string | null {
    return this.lineOf(id)?.text ?? null;
  }

  /** Stores texts by id; null removes one. The pages must be open, unless every id is new. */
  async write(texts: readonly (readonly [string, string | null])[]): Promise<void> {
    const revision = ++this.revision;
    const drafts = new Map<string, Page>();
    const leaving: [id: string, key: string][] = [];
    for (const [id, text] of texts) {
      const pageKey = this.lineOf(id) && this.homes.get(id)?.key;
      const stays = pageKey && text !== null && this.hasRoom(drafts, pageKey, text);
      if (pageKey && !stays) leaving.push([id, pageKey]);
      if (text === null) continue;
      const page = stays ? this.draftOf(drafts, pageKey) : this.fillingPage(drafts);
      page.put(id, { revision, text });
    }
    await this.save(drafts);

    // A record leaves its old page only once it is on the new one.
    const left = new Map<string, Page>();
    for (const [id, key] of leaving) this.draftOf(left, key).put(id, null);
    await this.save(left);
  }

  /** Rewrites damaged pages, and moves records that have a key each into pages. */
  async tidy(): Promise<void> {
    const { storage } = this.options;
    const damaged = new Map<string, Page>();
    for (const key of this.damagedKeys.splice(0)) this.draftOf(damaged, key);
    await this.save(damaged);

    const singles = [...this.pages.values()].filter(({ key }) => this.isSingle(key));
    if (singles.length === 0) return;
    const drafts = new Map<string, Page>();
    const revision = ++this.revision;
    this.fillingKey = "";
    for (const { key, lines } of singles) {
      for (const [id, { text }] of lines) {
        if (this.homes.get(id)?.key === key) this.fillingPage(drafts).put(id, { revision, text });
      }
    }
    // In one call, since until the old keys are gone each call rewrites all of them.
    const packed = [...drafts.values()];
    try {
      if (packed.length > 0) await storage.multiSet(packed.map((page) => page.toPair()));
    } catch (error) {
      // Half a copy would hold the last free space, which the next catch needs.
      await storage.multiRemove([...drafts.keys()]);
      throw error;
    }
    for (const page of packed) this.index(page);
    await storage.multiRemove(singles.map(({ key }) => key));
    for (const { key } of singles) this.drop(key);
  }

  private isSingle(key: string): boolean {
    return key.startsWith(this.options.singlesPrefix);
  }

  private lineOf(id: string): Line | undefined {
    return this.homes.get(id)?.lines.get(id);
  }

  private hasRoom(drafts: Map<string, Page>, key: string, text: string): boolean {
    const size = (drafts.get(key) ?? this.pages.get(key))?.size ?? 0;
    return !this.isSingle(key) && (size < PAGE_SIZE.full || size + text.length <= PAGE_SIZE.most);
  }

  /** A copy of a page to change, so that memory shows only what the disk holds. */
  private draftOf(drafts: Map<string, Page>, key: string): Page {
    const draft = drafts.get(key) ?? this.pages.get(key)?.copy() ?? new Page(key);
    drafts.set(key, draft);
    return draft;
  }

  // A key whose first write failed is never used again: iOS would not add it to its manifest twice.
  private fillingPage(drafts: Map<string, Page>): Page {
    const page = drafts.get(this.fillingKey) ?? this.pages.get(this.fillingKey);
    if (!page || page.size >= PAGE_SIZE.full) {
      this.fillingKey = this.options.prefix + this.options.newId();
    }
    return this.draftOf(drafts, this.fillingKey);
  }

  /** Writes pages, in one call each, because a call that fails does not say how far it got. */
  private async save(drafts: Map<string, Page>): Promise<void> {
    const { storage } = this.options;
    for (const page of drafts.values()) {
      if (page.lines.size > 0) {
        await storage.multiSet([page.toPair()]);
        this.index(page);
      } else {
        await storage.multiRemove([page.key]);
        this.drop(page.key);
      }
    }
  }

  private index(stored: Page): void {
    const page = this.pages.get(stored.key) ?? stored;
    page.become(stored);
    this.pages.set(page.key, page);
    page.lines.forEach(({ revision }, id) => {
      if (revision >= (this.lineOf(id)?.revision ?? 0)) this.homes.put(this.numbers.add(id), page);
      if (revision > this.revision) this.revision = revision;
    });
  }

  private drop(key: string): void {
    this.pages.get(key)?.become(new Page(key));
    this.pages.delete(key);
  }

  private async readPages(): Promise<void> {
    const { storage, prefix, singlesPrefix } = this.options;
    const keys = await storage.getAllKeys();
    const under = (start: string) => keys.filter((key) => key.startsWith(start));

    for (const batch of chunk(under(prefix), KEYS_PER_READ.pages)) {
      for (const [key, stored] of await storage.multiGet(batch)) {
        // One that was saved during the read is newer than what was read.
        if (stored !== null && !this.pages.has(key)) await this.addPage(key, stored);
      }
    }
    for (const batch of chunk(under(singlesPrefix), KEYS_PER_READ.singles)) {
      for (const [key, stored] of await storage.multiGet(batch)) {
        if (stored === null) continue;
        const single = new Page(key);
        single.put(key.slice(singlesPrefix.length), { revision: 0, text: onOneLine(stored) });
        this.index(single);
      }
    }
  }

  private async addPage(key: string, stored: string): Promise<void> {
    const page = new Page(key);
    if (!page.parse(stored)) {
      await this.options.onDamage();
      // Its text is kept whole, and counts as one record that cannot be read.
      page.put(key.slice(this.options.prefix.length), { revision: 0, text: onOneLine(stored) });
      this.damagedKeys.push(key);
    }
    this.index(page);
    if (page.size < PAGE_SIZE.full) this.fillingKey = key;
  }
}
