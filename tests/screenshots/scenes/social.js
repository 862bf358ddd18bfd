import {
  applyDefaults, lookUpByLogin, lookUpChat,
} from './helpers.js';

const lookUpGolfer = (login) => lookUpByLogin('/golfers/:id', login);

// Far from the seeded golfers, so that this pair appears in no other scene.
const HOME = { homeLat: 21.31, homeLng: -157.86, homeLabel: 'Honolulu, Hawaii, United States' };

const createConnectRequest = async (api) => {
  const golfer = await api.createGolfer(HOME);
  const requester = await api.createGolfer(HOME);
  await requester.post('/swipes', { toUserId: golfer.id, action: 'connect' });
  return { golfer };
};

export default applyDefaults({ login: 'morgan' }, {
  Match: {
    path: '/match', text: '% match', loadsData: true, emptyText: "That's everyone for now",
  },
  MatchFilterSheet: { path: '/match', steps: ['Filters'], text: 'Show golfers' },
  Connections: {
    path: '/connections', text: 'Invite to event', loadsData: true, emptyText: 'No connections yet',
  },
  Golfer: { path: lookUpGolfer('alex'), text: 'Invite to event', loadsData: true },
  'Golfer-request': { path: lookUpGolfer('omar'), text: 'wants to connect' },
  'Golfer-menu': {
    path: lookUpGolfer('walt'), steps: ['More'], text: 'Block Walt', showsUserText: true,
  },
  InviteToEventSheet: {
    path: lookUpGolfer('tess'), steps: ['Invite to event'], text: 'Choose an event', showsUserText: true,
  },
  ReportSheet: { path: lookUpGolfer('alex'), steps: ['More', /^Report/], text: 'Send report' },
  BlockSheet: {
    path: lookUpGolfer('alex'), steps: ['More', /^Block/], text: "They aren't told", showsUserText: true,
  },
  Messages: {
    path: '/messages', text: 'Tess', loadsData: true, emptyText: 'No chats yet',
  },
  Chat: { path: lookUpChat('morgan', 'tess'), text: 'speaking terms', loadsData: true },
  'Chat-photo': { path: lookUpChat('morgan', 'diego'), text: 'breakfast burrito' },
  'Chat-listing': { path: lookUpChat('morgan', 'walt'), text: 'same afternoon', showsUserText: true },
  'Chat-menu': { path: lookUpChat('morgan', 'alex'), steps: [/^Coffee is on me/], text: 'Copy text' },
  PhotoSourceSheet: { path: lookUpChat('morgan', 'alex'), steps: ['Add a photo'], text: 'Take a photo' },
  MatchedSheet: {
    setUp: createConnectRequest, path: '/match', steps: ['Connect'], text: 'both chose Connect',
  },
});
