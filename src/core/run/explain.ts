import type { PgClient } from '../wire/pg-client';
import { execute } from '../wire/select';
import type { CommandContext } from './commands';

/** Inside a transaction or savepoint that is always undone, so neither writes nor errors stay. */
export async function explainStatement(
  client: PgClient,
  sql: string,
  mode: 'plan' | 'analyze',
  query: CommandContext['query'],
) {
  const prefix = `EXPLAIN (FORMAT JSON${mode === 'analyze' ? ', ANALYZE' : ''}) `;
  const [open, undo] =
    client.transactionStatus === 'idle'
      ? ['begin', 'rollback']
      : ['savepoint explaining', 'rollback to explaining; release explaining'];
  await execute(client, open);
  const outcome = await query(prefix + sql).finally(() => execute(client, undo));
  if (outcome.error?.position) outcome.error.position -= prefix.length;
  return outcome;
}
