import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol } from '@phin/core';

import { ConfirmSheet, useAndroidBack } from '../../../ui';
import { DrawingTextSheet } from './DrawingTextSheet';
import { SelectionBar } from './SelectionBar';
import { ToolHint } from './ToolHint';
import { ToolRail } from './ToolRail';
import type { DrawingEditor } from './useDrawingEditor';

interface DrawingControlsProps {
  symbol: string;
  editor: DrawingEditor;
}

/** Everything that floats over the plot for drawing. */
export function DrawingControls({ symbol, editor }: DrawingControlsProps): ReactElement {
  const { activeTool, selectedDrawing } = editor;
  const { t } = useTranslation('chart');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const cancelTool = (): void => editor.selectTool(null);
  useAndroidBack(activeTool !== null, cancelTool);

  function clearDrawings(): void {
    editor.deleteDrawings(editor.drawings);
    setIsConfirmingClear(false);
  }

  return (
    <>
      <ToolRail
        editor={editor}

        onClear={() => setIsConfirmingClear(true)}
      />
      {activeTool && <ToolHint tool={activeTool} onCancel={cancelTool} />}
      {selectedDrawing && <SelectionBar key={selectedDrawing.id} drawing={selectedDrawing} editor={editor} />}
      <DrawingTextSheet drawing={editor.textDraft} onFinish={editor.finishTextEdit} />
      <ConfirmSheet
        isOpen={isConfirmingClear}
        onClose={() => setIsConfirmingClear(false)}
        title={t('drawings.clear')}
        message={t('drawings.clearMessage', { symbol: getDisplaySymbol(symbol) })}
        confirmLabel={t('drawings.confirmClear')}
        isDestructive
        onConfirm={clearDrawings}
      />
    </>
  );
}
