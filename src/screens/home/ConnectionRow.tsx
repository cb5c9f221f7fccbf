import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { Connection } from '@/core/connection';
import { codeOf, describeFailure } from '@/core/wire/errors';
import { deleteConnection, duplicateConnection } from '@/features/connections/actions';
import {
  Badge,
  confirm,
  IconButton,
  ListRow,
  QuestionSheet,
  reportFailure,
  showMenu,
  Spinner,
  SwitchRow,
} from '@/ui';

import { useEnterWorkspace } from '../workspace/useEnterWorkspace';

function DeleteSheet({ connection, onClose }: { connection: Connection; onClose: () => void }) {
  const [withHistory, setWithHistory] = useState(false);
  const question = {
    title: `Delete "${connection.name}"?`,
    description: 'Its saved password and its editor tabs are deleted too.',
    action: 'Delete',
    destructive: true,
  };
  const remove = () =>
    deleteConnection(connection.id, withHistory).catch(
      reportFailure('Could not delete the connection'),
    );
  return (
    <QuestionSheet question={question} onAgree={remove} onClose={onClose}>
      <SwitchRow label="Delete its history too" value={withHistory} onChange={setWithHistory} />
    </QuestionSheet>
  );
}

export function ConnectionRow({
  connection,
  offline,
}: {
  connection: Connection;
  offline: boolean;
}) {
  const navigation = useNavigation();
  const enterWorkspace = useEnterWorkspace();
  const [connecting, setConnecting] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const { id, name, user, host, port, database } = connection;
  const edit = () => navigation.navigate('ConnectionForm', { connectionId: id });

  async function connect() {
    setConnecting(true);
    const failure = await enterWorkspace(id).then(
      () => null,
      (cause: unknown) => cause,
    );
    setConnecting(false);
    if (!failure || codeOf(failure) === 'closed') return;
    const question = {
      title: `Could not connect to ${name}`,
      description: describeFailure(failure),
      action: 'Edit connection',
      cancel: 'Not now',
    };
    if (await confirm(question)) edit();
  }
  const offerActions = () =>
    showMenu({
      title: name,
      items: [
        { label: 'Edit', icon: Pencil, onPress: edit },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () =>
            duplicateConnection(connection).catch(reportFailure('Could not duplicate')),
        },
        { label: 'Delete', icon: Trash, destructive: true, onPress: () => setDeleting(true) },
      ],
    });

  return (
    <>
      <ListRow
        title={name}
        detail={`${user}@${host.includes(':') ? `[${host}]` : host}:${port}/${database}`}
        stripe={offline ? 'dim' : 'accent'}
        badges={
          offline ? (
            <Badge label="no network" />
          ) : (
            connecting && <Spinner size={12} label="Connecting" />
          )
        }
        disabled={offline || connecting}
        onPress={connect}
        onLongPress={offerActions}
        trailing={
          <IconButton
            icon={EllipsisVertical}
            label={`Actions for ${name}`}
            onPress={offerActions}
          />
        }
      />
      {deleting && <DeleteSheet connection={connection} onClose={() => setDeleting(false)} />}
    </>
  );
}
