import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { UiProvider } from '@/ui';

const mockFile = { save: jest.fn(), share: jest.fn(async () => {}), discard: jest.fn() };

jest.mock('@/platform/native-services', () => ({}));
jest.mock('@/features/workspace/store', () => ({
  useWorkspace: () => 'local',
  useCurrentDatabase: () => 'shop',
}));
jest.mock('@/navigation/useLeaveGuard', () => ({ useLeaveGuard() {} }));
jest.mock('@/screens/backup/BackupForm', () => ({ BackupForm: () => null }));
jest.mock('@/features/backup/backup-job', () => ({
  takeBackup: async () => ({ fileName: 'shop.sql', bytes: 1, omissions: [], file: mockFile }),
}));

const shown = (text: string) => screen.findByText(text, {}, { timeout: 30_000 });

test('a backup is "saved" only after a confirmed write, and its copy goes with the screen', async () => {
  mockFile.save
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('The card is full.'))
    .mockResolvedValueOnce(true);
  render(
    <UiProvider scheme="dark">
      <NavigationContainer>
        <BackupScreen />
      </NavigationContainer>
    </UiProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Back up' }));
  await shown('The backup is ready, but not saved yet');
  fireEvent.press(screen.getByLabelText('Share'));
  fireEvent.press(screen.getByLabelText('Save again'));
  await shown('The card is full.');
  expect(screen.queryByText('Backup saved')).toBeNull();
  fireEvent.press(screen.getByLabelText('Save again'));
  await shown('Backup saved');
  expect(mockFile.discard).not.toHaveBeenCalled();
  screen.unmount();
  expect(mockFile.discard).toHaveBeenCalledTimes(1);
});
