/** Templates that run as they are, in this order. */
export const snippets = [
  {
    name: 'Create a table',
    sql: 'CREATE TABLE notes (\n  id int GENERATED ALWAYS AS IDENTITY PRIMARY KEY,\n  title text NOT NULL,\n  created_at timestamptz DEFAULT now()\n);',
  },
  {
    name: 'Insert rows',
    sql: "INSERT INTO notes (title)\nVALUES ('first'), ('second')\nRETURNING *;",
  },
  { name: 'Select', sql: "SELECT *\nFROM notes\nWHERE title LIKE 'f%'\nORDER BY id\nLIMIT 100;" },
  { name: 'Update rows', sql: "UPDATE notes\nSET title = 'changed'\nWHERE id = 1;" },
  { name: 'Delete rows', sql: 'DELETE FROM notes\nWHERE id = 2;' },
  {
    name: 'Group and count',
    sql: 'SELECT title, count(*)\nFROM notes\nGROUP BY title\nORDER BY count(*) DESC;',
  },
  { name: 'Create an index', sql: 'CREATE INDEX ON notes (title);' },
  {
    name: 'Transaction',
    sql: 'BEGIN;\nUPDATE notes SET title = upper(title);\nROLLBACK; -- or COMMIT',
  },
  {
    name: 'Function',
    sql: 'CREATE OR REPLACE FUNCTION twice(n int)\nRETURNS int LANGUAGE plpgsql AS $$\nBEGIN\n  RETURN n * 2;\nEND $$;',
  },
  {
    name: 'Table sizes',
    sql: 'SELECT relname,\n  pg_size_pretty(pg_total_relation_size(relid))\nFROM pg_stat_user_tables\nORDER BY pg_total_relation_size(relid) DESC;',
  },
];
