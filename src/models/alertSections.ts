import { startOfDay } from 'date-fns/startOfDay';

interface AlertSection<Item> {
  key: string;
  dayStartMs: number;
  data: Item[];
}

/** Groups `alerts`, which are sorted by time, into one section per local calendar day. */
export function groupAlertsByDay<Item extends { createdAt: string }>(
  alerts: readonly Item[],
): AlertSection<Item>[] {
  const sections: AlertSection<Item>[] = [];
  for (const alert of alerts) {
    const dayStartMs = startOfDay(alert.createdAt).getTime();
    const lastSection = sections.at(-1);
    if (lastSection?.dayStartMs === dayStartMs) {
      lastSection.data.push(alert);
    } else {
      sections.push({ key: String(dayStartMs), dayStartMs, data: [alert] });
    }
  }
  return sections;
}
