import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../testing';
import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { mockAndroidBackButton } from '../testing/androidBackButton';
import { Sheet } from './Sheet';

function RenameSheet() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={`Rename ${name}`}>
        <TextField label="Name" value={name} onChangeText={setName} />
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </Sheet>
    </>
  );
}

async function openRenameSheet() {
  await renderComponent(<RenameSheet />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('unmounts its content without a delay when it is closed before its first layout', async () => {
    await openRenameSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByText('Sign in', { includeHiddenElements: true })).toBeNull();
  });

  it("closes on Android's back button", async () => {
    const pressBackButton = mockAndroidBackButton();
    await openRenameSheet();

    pressBackButton();

    expect(screen.queryByText('Sign in')).toBeNull();
  });

  it('passes typed text to the screen that owns it', async () => {
    await openRenameSheet();

    await userEvent.type(screen.getByLabelText('Name'), 'Thép');

    expect(screen.getByRole('heading', { name: 'Rename Thép' })).toBeOnTheScreen();
  });

  it('is hidden while another screen covers its own', async () => {
    await openRenameSheet();

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(screen.queryByText('Sign in')).toBeNull();
  });
});
