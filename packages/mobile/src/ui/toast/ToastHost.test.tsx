import { act, screen, userEvent } from '@testing-library/react-native';

import { createMemoryStorage, renderComponent } from '../../testing';
import { useThemePreference } from '../../theme';
import { Button } from '../controls/Button';

function DarkThemeButton() {
  const [, setPreference] = useThemePreference();
  return <Button label="Dark" onPress={() => setPreference('dark')} />;
}

describe('ToastHost', () => {
  it('dismisses a toast when its action is pressed', async () => {
    const { runtime } = await renderComponent(<DarkThemeButton />);
    act(() => runtime.showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Removed')).toBeNull();
  });

  it('reports a write that the device rejected', async () => {
    const storage = createMemoryStorage();
    await renderComponent(<DarkThemeButton />, { services: { storage } });
    storage.isFull = true;

    await userEvent.press(screen.getByRole('button', { name: 'Dark' }));

    expect(await screen.findByText(/^Could not save to this phone/)).toBeOnTheScreen();
  });
});
