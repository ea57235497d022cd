import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { drawingTextSchema, MAX_DRAWING_TEXT_LENGTH, type Drawing } from '@phin/core';

import { Button, PaddedView, Sheet, TextField } from '../../../ui';

interface DrawingTextSheetProps {
  /** The sheet is closed while this is null. */
  drawing: Drawing | null;
  onFinish: (text: string) => void;
}

/** Closing the sheet also saves, so that typed text is never lost. Undo reverts it. */
export function DrawingTextSheet({ drawing, onFinish }: DrawingTextSheetProps): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? drawing?.text ?? '';
  const parsedText = drawingTextSchema.safeParse(text);

  function submitText(): void {
    if (!parsedText.success) return;
    onFinish(parsedText.data);
    setEditedText(null);
  }

  return (
    <Sheet
      isOpen={drawing !== null}
      onClose={submitText}
      canDragToClose={parsedText.success}
      title={t('drawings.tools.text.name')}
    >
      <PaddedView>
        <TextField
          autoFocus
          label={t('drawings.text')}
          value={text}
          onChangeText={setEditedText}
          onSubmitEditing={submitText}
          returnKeyType="done"
          error={parsedText.success ? null : t('drawings.invalidText', { max: MAX_DRAWING_TEXT_LENGTH })}
        />
        <Button label={t('common:done')} onPress={submitText} isDisabled={!parsedText.data} />
      </PaddedView>
    </Sheet>
  );
}
