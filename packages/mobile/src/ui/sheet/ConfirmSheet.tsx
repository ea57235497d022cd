import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AnnouncedText } from '../AnnouncedText';
import { Button } from '../controls/Button';
import { PaddedView } from '../layout/PaddedView';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  /** The caller closes the sheet, so that it can stay open until a request succeeds. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { isOpen, onClose, title, message, error, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <PaddedView>
        <Text>{message}</Text>
        {children}
        {typeof error === 'string' && (
          <AnnouncedText variant="label" color="down" role="alert">
            {error}
          </AnnouncedText>
        )}
        <View style={styles.buttons}>
          <Button
            variant={props.isDestructive ? 'destructive' : 'primary'}
            label={props.confirmLabel}
            onPress={props.onConfirm}
            isDisabled={props.isDisabled}
            isLoading={props.isLoading}
          />
          <Button variant="secondary" label={t('cancel')} onPress={onClose} />
        </View>
      </PaddedView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, marginTop: SPACING.xs } });
