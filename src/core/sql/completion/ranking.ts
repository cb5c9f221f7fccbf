import { quoteIfNeeded } from '../quoting';
import { allKeywords, commonKeywords } from './vocabulary';

export type SuggestionKind =
  'table' | 'column' | 'alias' | 'join' | 'function' | 'schema' | 'type' | 'name' | 'keyword';

export interface Suggestion {
  kind: SuggestionKind;
  insert: string;
}

const MAX_SUGGESTIONS = 50;

/** Keeps what matches the typed text: by group, with an exact match first, and looser matches last. */
export class Ranking {
  private readonly close: Suggestion[] = [];
  private readonly loose: Suggestion[] = [];
  /** Matches order_items for "oi". */
  private readonly initials: RegExp | undefined;

  constructor(private readonly typed: string) {
    if (/^[a-z]{2,5}$/.test(typed)) this.initials = new RegExp(`^${[...typed].join('[^_]*_')}`);
  }

  add<Entry>(
    entries: readonly Entry[],
    nameOf: (entry: Entry) => string,
    suggest: (entry: Entry) => Suggestion,
  ): void {
    const groupStart = this.close.length;
    for (const entry of entries) {
      const name = nameOf(entry).toLowerCase();
      const at = name.indexOf(this.typed);
      if (at < 0 && !(name[0] === this.typed[0] && this.initials?.test(name))) continue;
      if (name === this.typed) this.close.splice(groupStart, 0, suggest(entry));
      else if (at === 0 && this.close.length < MAX_SUGGESTIONS) this.close.push(suggest(entry));
      else if (at !== 0 && this.typed.length > 1 && this.loose.length < MAX_SUGGESTIONS)
        this.loose.push(suggest(entry));
    }
  }

  names(kind: SuggestionKind, names: readonly string[], write = quoteIfNeeded): void {
    this.add(names, String, (name) => ({ kind, insert: write(name) }));
  }

  /** Only by their start, and the rarer ones only once something is typed. */
  keywords(likely: string[]): void {
    const start = this.typed.toUpperCase();
    for (const list of start ? [likely, commonKeywords, allKeywords] : [likely]) {
      this.names(
        'keyword',
        list.filter((word) => word.startsWith(start)),
        String,
      );
    }
  }

  best(): Suggestion[] {
    const seen = new Set<string>();
    return [...this.close, ...this.loose]
      .filter(({ insert }) => !seen.has(insert) && seen.add(insert))
      .slice(0, MAX_SUGGESTIONS);
  }
}
