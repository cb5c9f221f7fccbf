import type { Table } from './export';

interface PlanNode {
  'Node Type': string;
  'Total Cost'?: number;
  'Plan Rows'?: number;
  'Actual Total Time'?: number;
  'Actual Rows'?: number;
  'Actual Loops'?: number;
  Plans?: PlanNode[];
  [detail: string]: unknown;
}

export interface PlanStep {
  depth: number;
  title: string;
  details: string[];
  /** Milliseconds if the plan was run, otherwise cost; without that of the steps beneath. */
  own: number;
  estimatedRows?: number;
  actualRows?: number;
}

export interface Plan {
  analyzed: boolean;
  total: number;
  steps: PlanStep[];
}

const DETAILS = [
  'Index Cond',
  'Recheck Cond',
  'Hash Cond',
  'Merge Cond',
  'Join Filter',
  'Filter',
  'Rows Removed by Filter',
  'Sort Key',
  'Group Key',
];

function titleOf(node: PlanNode): string {
  const part = (prefix: string, key: string) => (node[key] ? ` ${prefix}${String(node[key])}` : '');
  const join = node['Join Type'] && node['Join Type'] !== 'Inner' ? part('', 'Join Type') : '';
  const type = node['Node Type'] === 'ModifyTable' ? String(node.Operation) : node['Node Type'];
  return (
    type +
    join +
    part('using ', 'Index Name') +
    part('on ', 'Relation Name') +
    part('on ', 'CTE Name') +
    part('on ', 'Function Name')
  );
}

/** The plan in a result of EXPLAIN (FORMAT JSON), or null for any other result. */
export function planOf({ columns, rows }: Table): Plan | null {
  if (
    columns[0]?.name !== 'QUERY PLAN' ||
    columns[0].typeName !== 'json' ||
    rows.length !== 1 ||
    rows.isCut(0, 0)
  )
    return null;
  const root = (JSON.parse(rows.cell(0, 0) ?? 'null') as { Plan?: PlanNode }[] | null)?.[0]?.Plan;
  if (!root) return null;
  const analyzed = root['Actual Total Time'] !== undefined;
  // Workers run side by side, so their loops do not add up to elapsed time.
  const amount = (node: PlanNode, workers: number) =>
    analyzed
      ? ((node['Actual Total Time'] ?? 0) * (node['Actual Loops'] ?? 1)) / workers
      : (node['Total Cost'] ?? 0);
  const steps: PlanStep[] = [];
  const visit = (node: PlanNode, depth: number, workers: number) => {
    const below = workers + Number(node['Workers Launched'] ?? 0);
    const children = node.Plans ?? [];
    steps.push({
      depth,
      title: titleOf(node),
      details: DETAILS.filter((key) => node[key]).map(
        (key) => `${key}: ${[node[key]].flat().join(', ')}`,
      ),
      own: Math.max(
        children.reduce((left, child) => left - amount(child, below), amount(node, workers)),
        0,
      ),
      estimatedRows: node['Plan Rows'],
      actualRows: node['Actual Rows'],
    });
    for (const child of children) visit(child, depth + 1, below);
  };
  visit(root, 0, 1);
  return { analyzed, total: amount(root, 1), steps };
}

/** A longer plan goes to the grid, which draws only what is in view. */
const MAX_TEXT_PLAN_BYTES = 50_000;

/** What a typed EXPLAIN prints, whose indentation is its tree. */
export function textPlanOf({ columns, rows }: Table): string | null {
  const isPlan =
    columns.length === 1 && columns[0]?.name === 'QUERY PLAN' && columns[0].typeName === 'text';
  if (!isPlan || rows.keptBytes > MAX_TEXT_PLAN_BYTES) return null;
  return Array.from({ length: rows.length }, (_, row) => rows.cell(row, 0)).join('\n');
}
