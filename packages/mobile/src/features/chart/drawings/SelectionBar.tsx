import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drawing } from '@phin/core';

import { Divider, IconButton } from '../../../ui';
import { ColorButton } from './ColorButton';
import { DRAWING_COLOR_NAMES, DRAWING_COLORS } from './drawingColors';
import { FloatingBar } from './FloatingBar';
import type { DrawingEditor } from './useDrawingEditor';

export function SelectionBar({ drawing, editor }: { drawing: Drawing; editor: DrawingEditor }): ReactElement {
  const { t } = useTranslation('chart');
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);

  if (isPaletteOpen) {
    return (
      <FloatingBar>
        {DRAWING_COLOR_NAMES.map((name) => (
          <ColorButton
            key={name}
            color={DRAWING_COLORS[name]}
            label={t(`drawings.colors.${name}`)}
            isSelected={DRAWING_COLORS[name] === drawing.color}
            onPress={() => {
              editor.recolorDrawing(drawing, DRAWING_COLORS[name]);
              setIsPaletteOpen(false);
            }}
          />
        ))}
      </FloatingBar>
    );
  }

  return (
    <FloatingBar>
      <ColorButton color={drawing.color} label={t('drawings.changeColor')} onPress={() => setIsPaletteOpen(true)} />
      {drawing.type === 'text' && (
        <IconButton
          icon={Pencil}
          size={18}
          label={t('drawings.editText')}
          onPress={() => editor.startTextEdit(drawing)}
        />
      )}
      <Divider isVertical />
      <IconButton
        icon={Trash}
        size={18}
        label={t('drawings.delete')}
        onPress={() => editor.deleteDrawings([drawing])}
      />
    </FloatingBar>
  );
}
