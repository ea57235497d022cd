/** A button that a container renders in its own style. */
export interface Action {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}
