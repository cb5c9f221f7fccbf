import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatabasesCard } from '@/screens/server/DatabasesCard';
import { StatusCard } from '@/screens/server/StatusCard';
import { ErrorBoundary, Text, UiProvider } from '@/ui';

jest.mock('@/platform/native-services', () => ({}));
jest.mock('@/features/server/store', () => {
  const localServer = new (jest.requireActual('../support/fakes').FakeLocalServer)();
  const useLocalServer = jest.requireActual('zustand').create(() => localServer.status());
  localServer.subscribe(useLocalServer.setState);
  return { localServer, useLocalServer };
});

const show = (content: React.ReactNode) =>
  render(
    <UiProvider scheme="dark">
      <NavigationContainer>{content}</NavigationContainer>
    </UiProvider>,
  );
const patiently = { timeout: 30_000 };

test('the native components start the server and show a refused name beside the field', async () => {
  show([<StatusCard key="status" />, <DatabasesCard key="databases" />]);
  fireEvent.press(screen.getByLabelText('Start'));
  expect(await screen.findByText('running', {}, patiently)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Create database'));
  fireEvent.changeText(await screen.findByLabelText('Database name', {}, patiently), 'postgres');
  fireEvent.press(screen.getByLabelText('Create'));
  expect(await screen.findByText('database "postgres" already exists', {}, patiently)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Cancel'));
});

test('a screen that throws shows a message, and can be tried again', () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('the cause');
    return <Text>working</Text>;
  }
  show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText('the cause')).toBeTruthy();
  broken = false;
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(screen.getByText('working')).toBeTruthy();
  quiet.mockRestore();
});
