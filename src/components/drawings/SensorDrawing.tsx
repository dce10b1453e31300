import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { DrawingCanvas } from './DrawingCanvas';
import { useDrawingPalette, type DrawingPalette } from './drawingPalette';

const QR_FINDER_PATH = 'M128 116h10v10h-10zM148 116h10v10h-10zM128 136h10v10h-10z';
const QR_MODULE_PATH =
  'M131 119h4v4h-4zM151 119h4v4h-4zM131 139h4v4h-4zM141.5 115h3v6h-3zM141.5 124h3v3h-3zM127 129.5h6v3h-6zM136 129.5h9v3h-9zM150 129.5h3v3h-3zM156 129.5h3v6h-3zM141.5 135h3v6h-3zM147 135h6v3h-6zM150 141h3v6h-3zM141.5 144h6v3h-6zM156 141h3v3h-3z';

interface SensorDrawingProps {
  /** The part that the current instruction refers to. */
  highlight?: 'label' | 'button';
  width?: number;
}

export function SensorDrawing({ highlight, width }: SensorDrawingProps) {
  const palette = useDrawingPalette();
  return (
    <DrawingCanvas width={width} lineColor={palette.line}>
      <Ellipse cx={160} cy={200} rx={84} ry={7} fill={palette.shadow} stroke="none" />
      {/* Magnetic base */}
      <Rect x={126} y={168} width={68} height={14} fill={palette.metalFill} />
      <Rect x={114} y={181} width={92} height={17} rx={4} fill={palette.bodyFill} />
      <Path d="M137 181v17M183 181v17" stroke={palette.detailLine} strokeWidth={1.5} />
      {/* Wake button, housing and status light */}
      <Rect x={210} y={76} width={17} height={28} rx={5} fill={palette.lightFill} />
      <Rect x={102} y={48} width={116} height={122} rx={24} fill={palette.sensorFill} />
      <Path d="M136 82h10l7-17 11 31 7-14h13" stroke={palette.onSensor} strokeWidth={3.5} />
      <Circle cx={199} cy={67} r={3.5} fill={palette.onSensor} stroke="none" />
      {/* Label */}
      <Rect
        x={120}
        y={108}
        width={80}
        height={46}
        rx={5}
        fill={palette.labelFill}
        strokeWidth={1.6}
      />
      <Path d={QR_FINDER_PATH} strokeWidth={2} strokeLinejoin="miter" />
      <Path d={QR_MODULE_PATH} fill={palette.line} stroke="none" />
      <Path d="M167 122h25M167 131h18M167 140h22" stroke={palette.detailLine} strokeWidth={1.6} />
      {highlight === 'label' && <LabelHighlight palette={palette} />}
      {highlight === 'button' && <ButtonHighlight palette={palette} />}
    </DrawingCanvas>
  );
}

function LabelHighlight({ palette }: { palette: DrawingPalette }) {
  return (
    <G stroke={palette.accent}>
      <Path d="M72 131h44" strokeWidth={1.5} strokeDasharray="1 4" />
      <Path
        d="M28 122v-6a4 4 0 0 1 4-4h6M56 112h6a4 4 0 0 1 4 4v6M66 140v6a4 4 0 0 1-4 4h-6M38 150h-6a4 4 0 0 1-4-4v-6M36 131h22"
        strokeWidth={3}
      />
    </G>
  );
}

function ButtonHighlight({ palette }: { palette: DrawingPalette }) {
  return (
    <G stroke={palette.accent} strokeWidth={3}>
      <Path d="M282 90h-42M251 79l-11 11 11 11" />
      <Path d="M146 36a20 20 0 0 1 28 0M135 25a36 36 0 0 1 50 0" />
    </G>
  );
}
