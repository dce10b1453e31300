import { Card } from '../../../components/Card';
import { SensorDrawing } from '../../../components/drawings/SensorDrawing';
import { useDrawingWidth } from '../useDrawingWidth';
import { useIsShortScreen } from '../useIsShortScreen';

export function SensorPicture({ highlight }: { highlight?: 'button' }) {
  const width = useDrawingWidth(useIsShortScreen() ? 'small' : 'medium');
  return (
    <Card>
      <SensorDrawing highlight={highlight} width={width} />
    </Card>
  );
}
