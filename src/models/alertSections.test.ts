import { groupAlertsByDay } from './alertSections';

function buildAlert(day: number, hour: number, minute: number) {
  return { createdAt: new Date(2027, 0, day, hour, minute).toISOString() };
}

describe('groupAlertsByDay', () => {
  it('keeps the alerts of one day together, in order', () => {
    const alerts = [buildAlert(11, 23, 59), buildAlert(11, 0, 0)];

    expect(groupAlertsByDay(alerts).map((section) => section.data)).toEqual([alerts]);
  });

  it('starts a section at local midnight', () => {
    const sections = groupAlertsByDay([buildAlert(11, 0, 0), buildAlert(10, 23, 59)]);

    expect(sections.map((section) => new Date(section.dayStartMs))).toEqual([
      new Date(2027, 0, 11),
      new Date(2027, 0, 10),
    ]);
  });
});
