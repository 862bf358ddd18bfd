import {
  applyDefaults, clickFirst, fillField, lookUpByTitle,
} from './helpers.js';

const lookUpManage = (title) => lookUpByTitle('events', title, '/events/:id/manage');

const TOURNAMENT = lookUpManage('Desert Classic charity scramble');
const EDITOR = lookUpByTitle('events', 'Need a fourth, walking', '/event-editor?id=:id');

export default applyDefaults({ login: 'alex', path: TOURNAMENT }, {
  ManageEvent: { text: 'Takings', loadsData: true },
  'ManageEvent-open-seat': { path: lookUpManage('Need a fourth, walking'), text: 'Find a fourth' },
  'ManageEvent-request': { path: lookUpManage('Birthday round'), text: 'Approve' },
  'ManageEvent-menu': { steps: ['Event options'], text: 'Export roster' },
  InviteSheet: {
    path: lookUpManage('Birthday round'), steps: ['Invite friends'], text: 'Choose who to invite', showsUserText: true,
  },
  'InviteSheet-all-going': { steps: ['Invite friends'], text: 'Nobody left to invite' },
  AnnouncementSheet: { steps: ['Announce'], text: 'Tell everyone going' },
  CancelEventSheet: { steps: ['Event options', 'Cancel event'], text: 'Cancel this event?' },
  RemovePlayerSheet: { steps: [clickFirst('button', /^Remove /)], text: 'Remove player', showsUserText: true },
  EventEditor: { path: '/event-editor', text: 'New event' },
  'EventEditor-invalid': { path: '/event-editor', steps: ['Create event'], text: 'Pick a date.' },
  'EventEditor-date': { path: '/event-editor', steps: [/^Date:/], text: 'Done' },
  'EventEditor-edit': { path: EDITOR, text: 'Save changes', loadsData: true },
  'EventEditor-repeat': {
    path: lookUpByTitle('events', 'Saturday regulars', '/event-editor?repeatId=:id'), text: 'Invite the same players',
  },
  VenuePointSheet: { path: EDITOR, steps: ['Move the pin'], text: 'Use this spot' },
  'EventEditor-discard': {
    path: '/event-editor', steps: [fillField('Title', 'Back nine'), 'Close'], text: 'Discard your changes?', needsOwnPage: true,
  },
});
