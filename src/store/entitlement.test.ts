import { storedRows } from '../../dev/samples/storedRows';
import { createPhone } from '../../test/support/phone';
import { clockRead } from './device';
import { selectEntitlement } from './entitlement';

test('a plan that expired under a wrong clock returns with the right one', async () => {
  const entitlement = {
    isPro: true,
    plan: 'annual',
    expiresAt: '2027-12-01T00:00:00.000Z',
  };
  const phone = await createPhone('', storedRows({ entitlement })).launch();
  phone.dispatch(clockRead(Date.parse('2032-01-07')));
  expect(selectEntitlement(phone.state()).plan).toBe('none');
  phone.dispatch(clockRead(phone.now.getTime()));
  expect(selectEntitlement(phone.state())).toEqual(entitlement);
});
