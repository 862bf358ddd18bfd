import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { createSignedInAdmin } from '../../support/adminConsole.js';
import { PASSWORD } from '../../support/profiles.js';
import { createSale, getMailSubjects, getOrder } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
let admin;
beforeAll(async () => { admin = await createSignedInAdmin(api); });

const submitAction = (golfer, action) => admin.submitForm(`/users/${golfer.id}/${action}`, { note: 'Sold fakes.' });
const signIn = ({ email }) => api.anonymous.post('/auth/sign-in', { email, password: PASSWORD });

describe('user search', () => {
  beforeAll(() => api.golfer({ displayName: "Zoë O'Søren" }));

  it.each(['zoe', '  ZOË ', 'osor', 'O’Soren zo'])('should find a name typed as "%s"', async (q) => {
    expect(await admin.getPage('/users', { q })).toContain('Zoë O&#39;Søren');
  });

  it('should find only the owner of an e-mail address in any letter case', async () => {
    const golfer = await api.golfer();

    const page = await admin.getPage('/users', { q: golfer.email.toUpperCase() });

    expect(page.match(/\/admin\/users\/[\w-]+/g)).toEqual([`/admin/users/${golfer.id}`]);
  });

  it('should escape HTML in a name', async () => {
    const golfer = await api.golfer({ displayName: '<b>Bold</b> Bob' });

    expect(await admin.getPage(`/users/${golfer.id}`)).toContain('<h1>&lt;b&gt;Bold&lt;/b&gt; Bob</h1>');
  });

  it('should keep the search on the next page', async () => {
    await api.golfers(21, { displayName: 'Paige Turner' });
    const [, nextPath] = /href="\/admin(.+?)">Next page/.exec(await admin.getPage('/users', { q: 'paige' }));

    const nextPage = await admin.getPage(nextPath.replaceAll('&amp;', '&'));

    expect(nextPage.match(/\/admin\/users\/[\w-]+/g)).toHaveLength(1);
  });
});

describe('suspension', () => {
  it('should change nothing when the confirmation page opens', async () => {
    const golfer = await api.golfer();

    await admin.getPage(`/users/${golfer.id}/suspend`);

    expect((await golfer.get('/profile')).status).toBe(200);
  });

  it('should require a reason', async () => {
    const golfer = await api.golfer();

    const response = await admin.submitForm(`/users/${golfer.id}/suspend`, { note: ' ' });

    expect(response).toMatchObject({ status: 400, text: expect.stringContaining('A reason is required.') });
  });

  it('should end access at once', async () => {
    const golfer = await api.golfer();

    await submitAction(golfer, 'suspend');

    expect((await golfer.get('/profile')).status).toBe(401);
    expect((await signIn(golfer)).status).toBe(403);
  });

  it('should refund unshipped sales', async () => {
    const { seller, buyer, order } = await createSale(api, 'paid');

    await submitAction(seller, 'suspend');

    expect((await getOrder(buyer, order)).status).toBe('refunded');
  });

  it('should allow sign-in after restoring', async () => {
    const golfer = await api.golfer();
    await submitAction(golfer, 'suspend');

    await submitAction(golfer, 'restore');

    expect((await signIn(golfer)).status).toBe(200);
  });

  it('should log the action once when the form is submitted twice', async () => {
    const golfer = await api.golfer();
    await submitAction(golfer, 'suspend');
    await submitAction(golfer, 'suspend');

    const rows = (await admin.getPage('/log')).split('<tr>').filter((row) => row.includes(golfer.id));

    expect(rows).toEqual([expect.stringMatching(new RegExp(`Suspended the account.*Sold fakes.*${admin.email}`, 's'))]);
  });
});

describe('removal', () => {
  it('should delete the account', async () => {
    const golfer = await api.golfer();

    await submitAction(golfer, 'remove');

    expect((await signIn(golfer)).status).toBe(401);
  });

  it('should mail the golfer', async () => {
    const golfer = await api.golfer();

    await submitAction(golfer, 'remove');

    expect(await getMailSubjects(api, golfer)).toEqual(['Your Teeward account was removed']);
  });

  it('should refuse while a shipped sale is open', async () => {
    const { seller, order } = await createSale(api, 'shipped');

    const response = await submitAction(seller, 'remove');

    expect(response).toMatchObject({ status: 409, text: expect.stringContaining(order.number) });
  });
});
