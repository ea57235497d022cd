import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCharacters, MAX_QUESTION_LENGTH } from '@phin/core';

import { SPACING } from '../../../theme';
import { Chip, ChipRow, TextField } from '../../../ui';

const SUGGESTIONS = ['risk', 'trend', 'valuation'] as const;

interface QuestionFieldProps {
  question: string;
  isValid: boolean;
  onChange: (question: string) => void;
}

export function QuestionField({ question, isValid, onChange }: QuestionFieldProps): ReactElement {
  const { t } = useTranslation('analysis');
  const lengths = { length: countCharacters(question.trim()), maxLength: MAX_QUESTION_LENGTH };
  const suggestions: string[] = SUGGESTIONS.map((name) => t(`form.suggestions.${name}`));
  const hasOwnQuestion = lengths.length > 0 && !suggestions.includes(question);

  return (
    <View style={styles.container}>
      <TextField
        multiline
        label={t('form.question')}
        placeholder={t('form.questionPlaceholder')}
        value={question}
        onChangeText={onChange}
        hint={t('form.questionHint', lengths)}
        error={isValid ? null : t('form.questionTooLong', lengths)}
        style={styles.field}
      />
      {/* A suggestion replaces the text, so none is offered over the user's own. */}
      {!hasOwnQuestion && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === question}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.md },
  field: { paddingHorizontal: SPACING.lg },
});
