import { render, screen } from '@testing-library/react-native';
import { Line } from 'react-native-svg';
import { CHART_KIT_PADDING } from './chartFrame';
import { YAxisGrid } from './YAxisGrid';

// The trace is drawn in an overlay, so a change to chart-kit's padding would shift it off its axis.
it("draws chart-kit's grid exactly over the plot that the overlay assumes", () => {
  render(
    <YAxisGrid
      min={0}
      max={4}
      canvasWidth={356}
      plotLeft={45}
      plotBottom={270}
      fontSize={12}
      formatTick={String}
    />,
  );

  const gridLines = screen.UNSAFE_getAllByType(Line).map((line) => line.props);

  expect([gridLines.at(0), gridLines.at(-1)]).toMatchObject([
    { x1: 45, x2: 356 - CHART_KIT_PADDING.right, y1: 270 },
    { x1: 45, x2: 356 - CHART_KIT_PADDING.right, y1: CHART_KIT_PADDING.top },
  ]);
});
