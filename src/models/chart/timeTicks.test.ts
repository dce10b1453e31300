import { format } from 'date-fns';
import { createTimeTickGenerator } from './timeTicks';

const generateTicks = createTimeTickGenerator({
  formatDate: (timeMs) => format(timeMs, 'd MMM'),
  formatTime: (timeMs) => format(timeMs, 'HH:mm'),
});

function getLabels(localStart: string, localEnd: string): string[] {
  const viewport = { min: Date.parse(localStart), max: Date.parse(localEnd) };
  return generateTicks(viewport, 5).map((tick) => tick.label);
}

describe('createTimeTickGenerator', () => {
  it('marks the Mondays of 30 days', () => {
    const labels = getLabels('2026-12-12T09:00', '2027-01-11T09:00');

    expect(labels).toEqual(['14 Dec', '21 Dec', '28 Dec', '4 Jan', '11 Jan']);
  });

  it('keeps an even step across the end of a month', () => {
    const labels = getLabels('2026-12-28T09:00', '2027-01-04T09:00');

    expect(labels).toEqual(['30 Dec', '1 Jan', '3 Jan']);
  });

  it('labels hours, and midnight with its date', () => {
    const labels = getLabels('2027-01-10T11:00', '2027-01-11T11:00');

    expect(labels).toEqual(['12:00', '18:00', '11 Jan', '06:00']);
  });
});
