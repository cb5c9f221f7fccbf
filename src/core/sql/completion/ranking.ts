import { quoteIfNeeded } from '../quoting';
import { allKeywords } from './vocabulary';

export type SuggestionKind =
  | 'table'
  | 'view'
  | 'column'
  | 'alias'
  | 'join'
  | 'function'
  | 'schema'
  | 'type'
  | 'name'
  | 'keyword';

export interface Suggestion {
  kind: SuggestionKind;
  insert: string;
}

const MAX_SUGGESTIONS = 50;

/** Keeps what matches the typed text: by group, with an exact match first, and looser matches last. */
export class Ranking {
  private readonly close: Suggestion[] = [];
  private readonly loose: Suggestion[] = [];

  constructor(private readonly typed: string) {}

  add<Entry>(
    entries: readonly Entry[],
    nameOf: (entry: Entry) => string,
    suggest: (entry: Entry) => Suggestion,
  ): void {
    const groupStart = this.close.length;
    for (const entry of entries) {
      const name = nameOf(entry).toLowerCase();
      const at = name.indexOf(this.typed);
      if (at < 0) continue;
      if (name === this.typed) this.close.splice(groupStart, 0, suggest(entry));
      else if (at === 0 && this.close.length < MAX_SUGGESTIONS) this.close.push(suggest(entry));
      else if (this.typed.length > 1 && at > 0 && this.loose.length < MAX_SUGGESTIONS)
        this.loose.push(suggest(entry));
    }
  }

  names(kind: SuggestionKind, names: readonly string[], write = quoteIfNeeded): void {
    this.add(names, String, (name) => ({ kind, insert: write(name) }));
  }

  /** Only by their start, and the rarer ones only once something is typed. */
  keywords(likely: string[]): void {
    const start = this.typed.toUpperCase();
    for (const list of [likely, start ? allKeywords : []]) {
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
