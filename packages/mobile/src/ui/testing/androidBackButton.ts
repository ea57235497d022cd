import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Sets the platform to Android until `jest.restoreAllMocks`. Returns the function that presses the back button. */
export function mockAndroidBackButton(): () => void {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  return function pressBackButton() {
    const lastHandler = addEventListener.mock.lastCall?.[1];
    act(() => void lastHandler?.({ type: 'hardwareBackPress', timeStamp: 0 }));
  };
}
