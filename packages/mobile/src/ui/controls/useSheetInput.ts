import { KEYBOARD_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { Dimensions, Keyboard, type TextInputProps } from 'react-native';

type InputProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onFocus'>;

/** The sheet only listens to keyboard events, and Android sends none when an open keyboard moves to another input. */
function getOpenKeyboardState(): { status: KEYBOARD_STATUS; height: number } | undefined {
  const metrics = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
  return metrics && { status: KEYBOARD_STATUS.SHOWN, height: Dimensions.get('screen').height - metrics.screenY };
}

/** Adapts a text input's props to an enclosing sheet. Outside a sheet it returns them unchanged. */
export function useSheetInput(props: InputProps): InputProps {
  const sheet = useBottomSheetInternal(true);
  // A sheet receives its props one render late. Without a local copy the input would revert each keystroke for that
  // render, which moves the cursor and breaks Vietnamese input methods.
  const [text, setText] = useState(props.value);
  useEffect(() => setText(props.value), [props.value]);

  if (!sheet) return props;
  return {
    value: text,
    onChangeText(nextText) {
      setText(nextText);
      props.onChangeText?.(nextText);
    },
    onFocus(event) {
      // The sheet rises above the keyboard only while it has a keyboard target.
      const changes = { target: event.nativeEvent.target, ...getOpenKeyboardState() };
      // Merges on the UI thread, where a keyboard event may have changed the state since the last read.
      sheet.animatedKeyboardState.modify((state) => {
        'worklet';
        return { ...state, ...changes };
      });
      props.onFocus?.(event);
    },
  };
}
