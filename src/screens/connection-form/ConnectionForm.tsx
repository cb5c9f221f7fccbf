import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useEffect, useState, type ComponentProps } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  connectionFormSchema,
  type Connection,
  type ConnectionDraft,
  type ConnectionFormInput,
} from '@/core/connection';
import { errorMessage } from '@/core/error-message';
import { describeFailure } from '@/core/wire/errors';
import { withSession } from '@/core/wire/select';
import { isConnectionUrl, parseConnectionUrl } from '@/core/wire/url';
import { saveConnection } from '@/features/connections/actions';
import { connectRemote } from '@/features/connections/open-client';
import { namesOtherThan } from '@/features/connections/store';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { Button, Field, Notice, Page, Screen, SwitchRow, Text } from '@/ui';

import { SslFields } from './SslFields';

type TextName = 'name' | 'host' | 'port' | 'database' | 'user' | 'password';
type Outcome = Pick<ComponentProps<typeof Notice>, 'tone' | 'title' | 'detail'>;

const test = (draft: ConnectionDraft): Promise<Outcome> =>
  withSession<Outcome>(connectRemote(draft, draft.password), async (client) => ({
    tone: 'success',
    title: `Connected to PostgreSQL ${client.parameter('server_version')}`,
    detail: client.encrypted ? 'The link is encrypted.' : 'The link is unencrypted.',
  })).catch((cause) => ({
    tone: 'danger',
    title: 'Could not connect',
    detail: describeFailure(cause),
  }));

export function ConnectionForm({
  initial,
  earlier,
}: {
  initial: ConnectionFormInput;
  earlier?: Connection;
}) {
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(connectionFormSchema(namesOtherThan(earlier?.id))),
  });
  const { control, handleSubmit, formState } = form;
  const values = { ...initial, ...useWatch({ control }) };
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [phase, setPhase] = useState<'editing' | 'testing' | 'saved'>('editing');
  useLeaveGuard(formState.isDirty && phase !== 'saved', {
    title: 'Discard your changes?',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
  useEffect(() => {
    if (phase === 'saved') navigation.goBack();
  }, [phase, navigation]);

  function change(changes: Partial<ConnectionFormInput>) {
    setOutcome(null);
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof ConnectionFormInput, value, {
        shouldDirty: true,
        shouldValidate: formState.isSubmitted,
      });
    }
  }

  function type(name: TextName, text: string) {
    const isPasted = text.length > values[name].length + 1;
    if (!isPasted || name === 'password' || !isConnectionUrl(text)) return change({ [name]: text });
    try {
      const url = parseConnectionUrl(text);
      change({ ...url, port: String(url.port), name: values.name || url.host.slice(0, 60) });
    } catch (cause) {
      form.setError(name, { message: errorMessage(cause) });
    }
  }

  const field = (name: TextName, props: ComponentProps<typeof Field>) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, ref }, fieldState }) => (
        <Field
          {...props}
          ref={ref}
          value={value}
          error={fieldState.error?.message}
          onChangeText={(text) => type(name, text)}
        />
      )}
    />
  );
  const runTest = handleSubmit(async (draft) => {
    setPhase('testing');
    setOutcome(await test(draft));
    setPhase((now) => (now === 'testing' ? 'editing' : now));
  });
  const save = handleSubmit((draft) =>
    saveConnection(draft, earlier).then(
      () => setPhase('saved'),
      (cause) => setOutcome({ tone: 'danger', title: 'Not saved', detail: errorMessage(cause) }),
    ),
  );

  const footer = (
    <View className="flex-1 gap-1">
      {outcome && <Notice {...outcome} />}
      <View className="flex-row gap-2">
        <Button
          label="Test"
          icon={PlugZap}
          busy={phase === 'testing'}
          onPress={runTest}
          className="flex-1"
        />
        <Button
          label="Save"
          variant="main"
          disabled={formState.isSubmitting && phase !== 'testing'}
          onPress={save}
          className="flex-1"
        />
      </View>
    </View>
  );
  return (
    <Screen
      title={earlier ? 'Edit connection' : 'New connection'}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Page>
        {field('name', { label: 'Name', placeholder: 'Staging' })}
        <View className="flex-row gap-2">
          {field('host', {
            label: 'Host',
            keyboardType: 'url',
            placeholder: 'db.example.com',
            hint: 'Or paste a postgresql:// URL.',
            className: 'flex-[3]',
          })}
          {field('port', {
            label: 'Port',
            keyboardType: 'number-pad',
            className: 'min-w-20 flex-1',
          })}
        </View>
        {field('database', { label: 'Database' })}
        {field('user', { label: 'User' })}
        {field('password', { label: 'Password', secureTextEntry: true })}
        <View className="border border-border bg-card">
          <SwitchRow
            label="Save password"
            description={
              values.passwordSaved
                ? 'Encrypted, on this device only.'
                : 'You will be asked at each connect.'
            }
            value={values.passwordSaved}
            onChange={(passwordSaved) => change({ passwordSaved })}
          />
        </View>
        <SslFields values={values} onChange={change} />
        <Text size="secondary" tone="dim">
          Remote servers need sound security: SSL, a strong password, and a role with only the
          rights that it needs.
        </Text>
      </Page>
    </Screen>
  );
}
