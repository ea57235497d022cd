import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { aliasSchema, MAX_ALIAS_LENGTH, MIN_ALIAS_LENGTH } from '@phin/core';

import { Button, PaddedView, TextField } from '../../ui';
import { useUpdatePreferences } from '../account/useUser';

export function AliasForm({ alias, onSave }: { alias: string; onSave: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const updatePreferences = useUpdatePreferences();
  const [text, setText] = useState(alias);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = aliasSchema.safeParse(text);

  function saveAlias(): void {
    setIsSubmitted(true);
    if (!result.success) return;
    updatePreferences({ alias: result.data });
    onSave();
  }

  return (
    <PaddedView>
      <TextField
        label={t('alias.title')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAlias}
        hint={t('alias.hint')}
        error={
          isSubmitted && !result.success ? t('alias.invalid', { min: MIN_ALIAS_LENGTH, max: MAX_ALIAS_LENGTH }) : null
        }
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
      />
      <Button label={t('common:save')} onPress={saveAlias} />
    </PaddedView>
  );
}
