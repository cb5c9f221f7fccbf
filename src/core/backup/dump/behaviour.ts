import { onTable, type Catalog, type Family } from './catalog';
import type { DumpObject } from './dump-object';

const firing = (state: string) => `CASE ${state} WHEN 'D' THEN 'DISABLE' WHEN 'O' THEN 'ENABLE'
  WHEN 'A' THEN 'ENABLE ALWAYS' WHEN 'R' THEN 'ENABLE REPLICA' END`;

// A partition's copy of a trigger comes with the parent's, and only its state can differ.
const triggers: Family = {
  catalog: 'pg_trigger',
  rank: 'behaviour',
  kind: `'TRIGGER'`,
  schema: 't.relnamespace',
  joins: `${onTable('o.tgrelid').joins} LEFT JOIN pg_trigger parent ON parent.oid = o.tgparentid`,
  where: 'NOT o.tgisinternal OR o.tgparentid <> 0',
  sql: `concat_ws(E'\\n', CASE WHEN parent.oid IS NULL THEN pg_get_triggerdef(o.oid) || ';' END,
    CASE WHEN o.tgenabled <> coalesce(parent.tgenabled, 'O') THEN
      format('ALTER TABLE %s %s TRIGGER %I;', t.oid::regclass, ${firing('o.tgenabled')}, o.tgname) END)`,
};

const rules: Family = {
  catalog: 'pg_rewrite',
  rank: 'behaviour',
  kind: `'RULE'`,
  ...onTable('o.ev_class'),
  where: `o.rulename <> '_RETURN'`,
  sql: `concat_ws(E'\\n', pg_get_ruledef(o.oid), CASE WHEN o.ev_enabled <> 'O' THEN
    format('ALTER TABLE %s %s RULE %I;', t.oid::regclass, ${firing('o.ev_enabled')}, o.rulename) END)`,
};

const POLICY_ROLES = 'FROM unnest(o.polroles) role WHERE role <> 0';
const policies: Family = {
  catalog: 'pg_policy',
  rank: 'behaviour',
  kind: `'POLICY'`,
  ...onTable('o.polrelid'),
  columns: `ARRAY(SELECT pg_get_userbyid(role) ${POLICY_ROLES}) AS roles`,
  sql: `concat(format('CREATE POLICY %I ON %s', o.polname, t.oid::regclass),
    CASE WHEN NOT o.polpermissive THEN ' AS RESTRICTIVE' END,
    ' FOR ' || CASE o.polcmd WHEN 'r' THEN 'SELECT' WHEN 'a' THEN 'INSERT'
      WHEN 'w' THEN 'UPDATE' WHEN 'd' THEN 'DELETE' END,
    ' TO ' || (SELECT string_agg(role::regrole::text, ', ') ${POLICY_ROLES}),
    ' USING (' || pg_get_expr(o.polqual, t.oid) || ')',
    ' WITH CHECK (' || pg_get_expr(o.polwithcheck, t.oid) || ')', ';')`,
};

const eventTriggers: Family = {
  catalog: 'pg_event_trigger',
  rank: 'eventTrigger',
  kind: `'EVENT TRIGGER'`,
  owner: 'o.evtowner',
  sql: `concat(format('CREATE EVENT TRIGGER %I ON %I', o.evtname, o.evtevent),
    (SELECT ' WHEN TAG IN (' || string_agg(quote_literal(tag), ', ') || ')' FROM unnest(o.evttags) tag),
    ' EXECUTE FUNCTION ', o.evtfoid::regproc, '();', CASE WHEN o.evtenabled <> 'O' THEN
      format(E'\\nALTER EVENT TRIGGER %I %s;', o.evtname, ${firing('o.evtenabled')}) END)`,
};

/** Triggers, rules and policies. They follow the rows, so that loading sets none of them off. */
export const readBehaviour = (catalog: Catalog): Promise<DumpObject[]> =>
  catalog.readAll([triggers, rules, policies, eventTriggers]);
