import { partlyReservedWords, reservedWords, unreservedWords } from '../keywords';

export const phrases = (list: string): string[] => list.split(/,\s*/).filter(Boolean);

// Each list is in order of how often people want its entries.
export const commonKeywords =
  phrases(`FROM, WHERE, AND, OR, AS, ON, JOIN, LEFT JOIN, GROUP BY, ORDER BY, LIMIT, SET, VALUES, BY,
  DESC, HAVING, IN, IS NULL, IS NOT NULL, LIKE, ILIKE, BETWEEN, INTO, TABLE, SELECT, NOT NULL, NULL, PRIMARY KEY, REFERENCES,
  DEFAULT, UNIQUE, RETURNING, THEN, WHEN, ELSE, END, INNER JOIN, USING, UNION, OFFSET, OVER, PARTITION BY, ON CONFLICT, INDEX, VIEW`);

export const inExpression = phrases(
  'DISTINCT, CASE, WHEN, NOT, NULL, TRUE, FALSE, EXISTS, SELECT, FROM, INTERVAL, CURRENT_DATE',
);

export const commonFunctions =
  phrases(`count, sum, avg, min, max, coalesce, now, round, lower, upper, length, string_agg,
  array_agg, date_trunc, extract, to_char, generate_series, row_number, nullif, greatest, least, cast`);

export const commonTypes = phrases(
  'int, text, bigint, boolean, numeric, date, timestamptz, timestamp, jsonb, uuid, varchar, serial',
);

export const allKeywords = [...reservedWords, ...partlyReservedWords, ...unreservedWords].map(
  (word) => word.toUpperCase(),
);
