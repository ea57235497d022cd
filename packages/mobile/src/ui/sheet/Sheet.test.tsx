import { useNavigation } from '@react-navigation/native';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from '../../testing';
import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { Sheet } from './Sheet';

function RenameSheet() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);
  const [name, setName] = useState('');
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={`Rename ${name}`}>
      <TextField label="Name" value={name} onChangeText={setName} />
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Sheet>
  );
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('unmounts its content after the close button is pressed', async () => {
    await renderComponent(<RenameSheet />);

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    await waitFor(() => expect(screen.queryByText('Sign in', { includeHiddenElements: true })).toBeNull());
  });

  it("closes on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderComponent(<RenameSheet />);
    const [, handleBackPress] = addEventListener.mock.calls[0]!;

    act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryByText('Sign in')).toBeNull();
  });

  it('passes typed text to the screen that owns it', async () => {
    await renderComponent(<RenameSheet />);

    await userEvent.type(screen.getByLabelText('Name'), 'Thép');

    expect(screen.getByRole('heading', { name: 'Rename Thép' })).toBeOnTheScreen();
  });

  it('is hidden while another screen covers its own', async () => {
    await renderComponent(<RenameSheet />);

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(screen.queryByText('Sign in')).toBeNull();
  });
});
