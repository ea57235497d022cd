import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countCharacters, MAX_WATCHLIST_NAME_LENGTH } from '@phin/core';

import { Button, PaddedView, Text, TextField } from '../../ui';
import { useWatchlists } from './useWatchlists';
import { parseWatchlistName, type WatchlistNameError } from './watchlistName';

interface WatchlistNameFormProps {
  /** The list being renamed, whose own name is not a duplicate. */
  watchlistId?: string;
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
}

export function WatchlistNameForm({
  watchlistId,
  initialName = '',
  submitLabel,
  onSubmit,
}: WatchlistNameFormProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const { watchlists } = useWatchlists();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<WatchlistNameError | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitName(): void {
    const otherNames = watchlists.filter(({ id }) => id !== watchlistId).map(({ name }) => name);
    const result = parseWatchlistName(text, otherNames);
    if ('error' in result) setError(result.error);
    else onSubmit(result.name);
  }

  return (
    <PaddedView>
      <TextField
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitName}
        error={error && t(`name.errors.${error}`, { limit: MAX_WATCHLIST_NAME_LENGTH })}
        trailing={
          <Text variant="secondary" isNumeric>
            {countCharacters(text)}/{MAX_WATCHLIST_NAME_LENGTH}
          </Text>
        }
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
      />
      <Button label={submitLabel} onPress={submitName} />
    </PaddedView>
  );
}
