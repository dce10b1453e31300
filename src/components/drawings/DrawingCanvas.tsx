import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

const CANVAS_WIDTH = 320;
const CANVAS_HEIGHT = 212;

interface DrawingCanvasProps {
  width?: number;
  lineColor: string;
  children: ReactNode;
}

/** The coordinate system and line style of the hardware drawings. It shrinks to fit its parent. */
export function DrawingCanvas({ width = CANVAS_WIDTH, lineColor, children }: DrawingCanvasProps) {
  return (
    <View aria-hidden style={[styles.canvas, { maxWidth: width }]}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
          <G
            fill="none"
            stroke={lineColor}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {children}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', alignSelf: 'center' },
  frame: { width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT },
});
