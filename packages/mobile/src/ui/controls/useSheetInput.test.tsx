import BottomSheet, { KEYBOARD_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Dimensions, Keyboard, type FocusEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSheetInput } from './useSheetInput';

function SheetWrapper({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <BottomSheet>{children}</BottomSheet>
    </GestureHandlerRootView>
  );
}

function getKeyboardStateAfterFocus() {
  const { result } = renderHook(() => ({ input: useSheetInput({ value: '' }), sheet: useBottomSheetInternal() }), {
    wrapper: SheetWrapper,
  });
  act(() => result.current.input.onFocus?.({ nativeEvent: { target: 7 } } as FocusEvent));
  return result.current.sheet.animatedKeyboardState.get();
}

afterEach(() => jest.restoreAllMocks());

describe('focusing an input in a sheet', () => {
  it("makes it the sheet's keyboard target", () => {
    expect(getKeyboardStateAfterFocus()).toMatchObject({ target: 7, status: KEYBOARD_STATUS.UNDETERMINED });
  });

  it('reports a keyboard that was open before the sheet', () => {
    const screenY = Dimensions.get('screen').height - 300;
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({ screenX: 0, screenY, width: 360, height: 252 });

    expect(getKeyboardStateAfterFocus()).toMatchObject({ status: KEYBOARD_STATUS.SHOWN, height: 300 });
  });
});
