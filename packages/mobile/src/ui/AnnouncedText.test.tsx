import { useNavigation } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../testing';
import { AnnouncedText } from './AnnouncedText';
import { Button } from './controls/Button';
import { OfflineBanner } from './states/OfflineBanner';

const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

function ScreenWithBanner() {
  const navigation = useNavigation();
  return (
    <>
      <OfflineBanner />
      <Button label="Search" onPress={() => navigation.navigate('Search')} />
    </>
  );
}

beforeEach(() => announceMessage.mockClear());

describe('AnnouncedText', () => {
  it('passes its text to the screen reader', async () => {
    await renderComponent(<AnnouncedText>The code is incorrect.</AnnouncedText>);

    expect(announceMessage.mock.calls).toEqual([['The code is incorrect.']]);
  });

  it('announces nothing on a covered screen', async () => {
    const { setOnline } = await renderComponent(<ScreenWithBanner />);
    await userEvent.press(screen.getByRole('button', { name: 'Search' }));

    await setOnline(false);

    expect(announceMessage).not.toHaveBeenCalled();
  });
});
