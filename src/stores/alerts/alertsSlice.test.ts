import { buildWrite } from '../../../test/builders/writes';
import { applyWriteToFeed } from './alertsSlice';

const ALERT = { id: 'alert', motorId: 'pump', motorName: 'Pump', acknowledgedBy: null };
const ACKNOWLEDGEMENT = buildWrite({ operation: 'acknowledgeAlert', args: { id: 'alert' } });

/** Four more unacknowledged alerts are on pages that have not been fetched. */
function buildFeed(alert) {
  return { items: [alert], nextCursor: 'cursor', unacknowledgedCount: 5 };
}

describe('applyWriteToFeed', () => {
  it('acknowledges an alert as the author of the write', () => {
    expect(applyWriteToFeed(buildFeed(ALERT), ACKNOWLEDGEMENT)).toMatchObject({
      items: [{ acknowledgedBy: ACKNOWLEDGEMENT.author.id }],
      unacknowledgedCount: 4,
    });
  });

  it('keeps an earlier acknowledgement', () => {
    const feed = buildFeed({ ...ALERT, acknowledgedBy: 'id of technician' });

    expect(applyWriteToFeed(feed, ACKNOWLEDGEMENT)).toBe(feed);
  });

  it('removes the alerts of a deleted motor', () => {
    const write = buildWrite({ operation: 'deleteMotor', args: { id: 'pump' } });

    expect(applyWriteToFeed(buildFeed(ALERT), write)).toMatchObject({
      items: [],
      unacknowledgedCount: 4,
    });
  });

  it('shows the new name of a renamed motor', () => {
    const args = { id: 'pump', motorUpdate: { name: 'Fan' } };
    const write = buildWrite({ operation: 'updateMotor', args });

    expect(applyWriteToFeed(buildFeed(ALERT), write).items).toMatchObject([{ motorName: 'Fan' }]);
  });
});
