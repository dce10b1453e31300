import { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../theme/typography';
import { DrawingCanvas } from './DrawingCanvas';
import { useDrawingPalette, type DrawingPalette, type DrawingPlacement } from './drawingPalette';

const MOUNT_STEP_MARKERS = [
  { step: 1, x: 50, y: 78, leaderPath: 'M61 82L86 98' },
  { step: 2, x: 72, y: 44, leaderPath: 'M82 50L111 75' },
  { step: 3, x: 176, y: 26, leaderPath: 'M166 31L150 42' },
];

interface MotorDrawingProps {
  variant?: 'plain' | 'withSensor' | 'mountSteps';
  width?: number;
  placement?: DrawingPlacement;
}

export function MotorDrawing({ variant = 'plain', width, placement }: MotorDrawingProps) {
  const palette = useDrawingPalette(placement);
  return (
    <DrawingCanvas width={width} lineColor={palette.line}>
      <MotorBody palette={palette} />
      {variant !== 'plain' && <MountedSensor palette={palette} />}
      {variant === 'mountSteps' && <MountStepMarkers palette={palette} />}
    </DrawingCanvas>
  );
}

function MotorBody({ palette }: { palette: DrawingPalette }) {
  return (
    <G>
      <Ellipse cx={168} cy={200} rx={136} ry={7} fill={palette.shadow} stroke="none" />
      <Path
        d="M116 176l-8 14h-8v8h54v-8h-6l-4-14M206 176l-4 14h-6v8h54v-8h-8l-8-14"
        fill={palette.metalFill}
      />
      {/* Shaft and drive end */}
      <Rect x={22} y={121} width={50} height={18} rx={3} fill={palette.lightFill} />
      <Path d="M30 127h22" strokeWidth={1.6} />
      <Rect x={66} y={110} width={12} height={40} rx={3} fill={palette.metalFill} />
      <Path d="M98 82c-14 2-22 14-22 28v40c0 14 8 26 22 28z" fill={palette.lightFill} />
      {/* Terminal box */}
      <Rect x={184} y={70} width={40} height={12} fill={palette.metalFill} />
      <Rect x={176} y={52} width={56} height={20} rx={4} fill={palette.lightFill} />
      <Path d="M176 59h56" strokeWidth={1.4} />
      <Rect x={232} y={58} width={8} height={9} rx={2} fill={palette.metalFill} />
      {/* Fan cover */}
      <Path d="M252 76h20c14 0 22 10 22 24v60c0 14-8 24-22 24h-20z" fill={palette.lightFill} />
      <Path d="M272 100v60M281 100v60" strokeWidth={1.6} />
      {/* Frame and nameplate */}
      <Rect x={96} y={80} width={158} height={100} rx={5} fill={palette.bodyFill} />
      <Path
        d="M104 92h142M104 104h142M104 116h142M104 128h142M104 140h142M104 152h142M104 164h142"
        stroke={palette.detailLine}
        strokeWidth={1.5}
      />
      <Rect
        x={186}
        y={115}
        width={44}
        height={28}
        rx={3}
        fill={palette.labelFill}
        strokeWidth={1.6}
      />
      <Path d="M193 124h30M193 130h22M193 136h26" stroke={palette.detailLine} strokeWidth={1.2} />
    </G>
  );
}

function MountedSensor({ palette }: { palette: DrawingPalette }) {
  return (
    <G>
      <Rect x={113} y={70} width={30} height={10} rx={2} fill={palette.metalFill} />
      <Rect x={108} y={34} width={40} height={38} rx={9} fill={palette.sensorFill} />
      <Path d="M116 55h5l3-8 5 14 3-6h8" stroke={palette.onSensor} strokeWidth={2} />
      <Path d="M119 25a13 13 0 0 1 18 0M112 18a23 23 0 0 1 32 0" stroke={palette.accent} />
    </G>
  );
}

function MountStepMarkers({ palette }: { palette: DrawingPalette }) {
  return MOUNT_STEP_MARKERS.map(({ step, x, y, leaderPath }) => (
    <G key={step}>
      <Path d={leaderPath} stroke={palette.accent} strokeWidth={1.5} strokeDasharray="1 4" />
      <Circle cx={x} cy={y} r={11} fill={palette.markerFill} stroke="none" />
      <SvgText
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={fontFamilies.semiBold}
        fontSize={13}
        fill={palette.onMarker}
        stroke="none"
      >
        {step}
      </SvgText>
    </G>
  ));
}
