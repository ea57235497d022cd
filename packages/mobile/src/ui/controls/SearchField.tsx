import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Pick<TextFieldProps, 'value' | 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={CircleX}
        size={16}
        color="textSecondary"
        label={t('clear')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      label={t('search')}
      isLabelHidden
      role="searchbox"
      icon={Search}
      trailing={props.value !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.md, marginVertical: -1 } });
