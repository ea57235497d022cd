import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing';
import { createTestDrawing } from '../testing/syncFixtures';
import { Button } from '../ui';
import { createDrawingCollection } from './collections';
import { saveRecords } from './records';
import { useDrawings } from './useDrawings';

function SaveButton({ drawingId }: { drawingId: string }) {
  const { drawings, saveDrawings } = useDrawings('VNM');
  return <Button label={`Count: ${drawings.length}`} onPress={() => saveDrawings([createTestDrawing(drawingId)])} />;
}

describe('useDrawings with 200 drawings', () => {
  it.each([
    ['refuses another with a message', 'line-200', 1],
    ['accepts an edit of one', 'line-0', 0],
  ])('%s', async (_title, drawingId, expectedMessageCount) => {
    const drawings = Array.from({ length: 200 }, (_, index) => createTestDrawing(`line-${index}`));
    await renderComponent(<SaveButton drawingId={drawingId} />, {
      prepareRuntime: (runtime) => saveRecords(runtime, createDrawingCollection('VNM'), drawings),
    });

    fireEvent.press(screen.getByText('Count: 200'));

    expect(screen.getByText('Count: 200')).toBeOnTheScreen();
    expect(screen.queryAllByText(/A symbol can have 200 drawings/)).toHaveLength(expectedMessageCount);
  });
});
