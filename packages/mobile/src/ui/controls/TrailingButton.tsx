import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import type { Action } from '../action';
import { Button } from './Button';

/** A text button at the end of a padded row. Its label aligns with the row's right padding. */
export function TrailingButton(action: Action): ReactElement {
  return <Button variant="text" size="small" style={styles.button} {...action} />;
}

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
