import Database from 'lucide-react-native/icons/database';
import Layers from 'lucide-react-native/icons/layers';

import type { Scope } from '@/core/backup/backup';
import { listDatabases } from '@/core/catalog/explorer';
import { listUserSchemas } from '@/features/backup/backup-job';
import { withCatalog } from '@/features/workspace/store';
import { Await, Card, reportFailure, SettingRow, showMenu, SwitchRow, useLoaded } from '@/ui';

export interface BackupChoice extends Scope {
  database: string;
}

interface BackupFormProps {
  choice: BackupChoice;
  onChange: (choice: BackupChoice) => void;
}

export function BackupForm({ choice, onChange }: BackupFormProps) {
  const { database, schemas, includeData } = choice;
  const change = (changed: Partial<BackupChoice>) => onChange({ ...choice, ...changed });
  const available = useLoaded(schemas && database, () => listUserSchemas(database));

  const chooseDatabase = async () =>
    showMenu({
      title: 'Database',
      items: (await withCatalog(undefined, listDatabases)).map((name) => ({
        label: name,
        selected: name === database,
        onPress: () => change({ database: name, schemas: null }),
      })),
    });

  return (
    <>
      <Card title="Source" icon={Database} flush>
        <SettingRow
          label="Database"
          value={database}
          onPress={() => chooseDatabase().catch(reportFailure('Could not list the databases'))}
        />
        <SwitchRow
          label="Include data"
          description="Off, the file holds only the definitions."
          value={includeData}
          onChange={(on) => change({ includeData: on })}
        />
      </Card>
      <Card title="Schemas" icon={Layers} flush>
        <SwitchRow
          label="All schemas"
          description={schemas?.length === 0 ? 'Choose at least one below.' : undefined}
          value={schemas === null}
          onChange={(on) => change({ schemas: on ? null : [] })}
        />
        {schemas && (
          <Await loaded={available} what="the schemas">
            {(names) =>
              names.map((name) => (
                <SwitchRow
                  key={name}
                  label={name}
                  value={schemas.includes(name)}
                  onChange={(on) =>
                    change({
                      schemas: on ? [...schemas, name] : schemas.filter((other) => other !== name),
                    })
                  }
                />
              ))
            }
          </Await>
        )}
      </Card>
    </>
  );
}
