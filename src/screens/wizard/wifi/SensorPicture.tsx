import { Card } from '../../../components/Card';
import { SensorDrawing } from '../../../components/drawings/SensorDrawing';
import { useDrawingWidth } from '../useDrawingWidth';

export function SensorPicture({ highlight }: { highlight?: 'button' }) {
  return (
    <Card>
      <SensorDrawing highlight={highlight} width={useDrawingWidth('medium')} />
    </Card>
  );
}
