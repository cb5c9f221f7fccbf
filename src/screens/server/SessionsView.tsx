import Ban from 'lucide-react-native/icons/ban';
import Unplug from 'lucide-react-native/icons/unplug';
import Users from 'lucide-react-native/icons/users';
import { ScrollView } from 'react-native';

import {
  cancelStatement,
  endSessions,
  listSessions,
  type LiveSession,
} from '@/core/server/activity';
import { redactPasswords } from '@/core/sql/redact';
import type { PgClient } from '@/core/wire/pg-client';
import { localServer, useLocalServer } from '@/features/server/store';
import {
  Await,
  Badge,
  EmptyState,
  ListRow,
  oneLine,
  reportFailure,
  showMenu,
  useLoaded,
} from '@/ui';

function toneOf({ blockedBy, state, inTransaction }: LiveSession) {
  if (blockedBy.length > 0) return 'danger';
  if (state === 'active') return 'success';
  return inTransaction ? 'warning' : 'dim';
}

export function SessionsView() {
  const running = useLocalServer(({ status }) => status === 'running');
  const sessions = useLoaded(
    running ? 'sessions' : null,
    () => localServer.asOwner(listSessions),
    1500,
  );
  if (!running)
    return (
      <EmptyState
        icon={Users}
        title="The server is not running"
        hint="Start it from the Overview."
      />
    );

  const act = (work: (client: PgClient) => Promise<void>) =>
    localServer.asOwner(work).then(sessions.reload, reportFailure('The session was not reached'));
  const offerActions = ({ pid, statement, state, inTransaction }: LiveSession) =>
    showMenu({
      title: `Process ${pid}`,
      description: redactPasswords(statement),
      items: [
        {
          label: 'Cancel its statement',
          icon: Ban,
          disabled: state !== 'active',
          onPress: () => act((client) => cancelStatement(client, pid)),
        },
        {
          label: 'End the session',
          description: inTransaction ? 'Its transaction is rolled back.' : undefined,
          icon: Unplug,
          destructive: true,
          onPress: () => act((client) => endSessions(client, [pid])),
        },
      ],
    });

  return (
    <Await loaded={sessions} what="the sessions">
      {(list) =>
        list.length === 0 ? (
          <EmptyState
            icon={Users}
            title="No sessions"
            hint="Each editor tab opens one at its first run."
          />
        ) : (
          <ScrollView>
            {list.map((session) => {
              const { pid, user, database, state, statement, blockedBy } = session;
              const blocks = list
                .filter((other) => other.blockedBy.includes(pid))
                .map((other) => other.pid);
              return (
                <ListRow
                  key={pid}
                  title={`${pid} · ${user} in ${database}`}
                  detail={oneLine(redactPasswords(statement)) || 'No statement yet'}
                  stripe={toneOf(session)}
                  badges={
                    <>
                      <Badge
                        label={
                          blockedBy.length > 0
                            ? `blocked by ${blockedBy.join(', ')}`
                            : (state ?? 'starting')
                        }
                        tone={toneOf(session)}
                      />
                      {blocks.length > 0 && (
                        <Badge label={`blocks ${blocks.join(', ')}`} tone="warning" />
                      )}
                    </>
                  }
                  onPress={() => offerActions(session)}
                />
              );
            })}
          </ScrollView>
        )
      }
    </Await>
  );
}
