import { View } from 'react-native';

import type { QueryResult } from '@/core/run/query-result';
import sqlStateNames from '@/core/run/sqlstate-names.json';
import type { ServerMessage } from '@/core/wire/pg-client';
import { Button, Notice, Text } from '@/ui';

const LONGEST_FIELD = 2000;

interface ErrorPanelProps {
  result: QueryResult;
  error: ServerMessage;
  onShow: () => void;
}

export function ErrorPanel({ result, error, onShow }: ErrorPanelProps) {
  const name = (sqlStateNames as Record<string, string | undefined>)[error.code] ?? '';
  const fields = { Detail: error.detail, Hint: error.hint, Where: error.where };
  const cancelled = result.status === 'cancelled';
  return (
    <View className="p-2">
      <Notice
        tone={cancelled ? 'warning' : 'danger'}
        title={error.message.slice(0, LONGEST_FIELD)}
        detail={`SQLSTATE ${error.code} ${name}`}
      >
        {Object.entries(fields).map(([label, text]) =>
          text ? (
            <Text key={label} size="secondary" selectable>
              {label}: {text.slice(0, LONGEST_FIELD)}
            </Text>
          ) : null,
        )}
        {!cancelled && (
          <Button
            small
            label={
              result.errorOffset === null ? 'Show in editor' : `Show position ${error.position}`
            }
            onPress={onShow}
            className="self-start"
          />
        )}
      </Notice>
    </View>
  );
}
