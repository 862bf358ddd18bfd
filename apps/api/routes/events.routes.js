import express from 'express';
import * as events from '../controllers/events.controller.js';
import * as hosting from '../controllers/hosting.controller.js';
import * as invites from '../controllers/invites.controller.js';

const router = express.Router();

router.get('/', events.handleList);
router.get('/pins', events.handleListPins);
router.get('/mine', events.handleListOwn);
router.get('/invitable', invites.handleListInvitableEvents);
router.get('/:id', events.handleGet);
router.post('/:id/join', events.handleJoin);
router.post('/:id/waitlist', events.handleJoinWaitlist);
router.post('/:id/leave', events.handleLeave);
router.get('/:id/calendar.ics', events.handleGetCalendarFile);
router.get('/:id/attendees', events.handleListAttendees);

router.post('/', hosting.handleCreate);
router.patch('/:id', hosting.handleUpdate);
router.post('/:id/cancel', hosting.handleCancel);
router.post('/:id/attendees/:userId/approve', hosting.handleApprove);
router.post('/:id/attendees/:userId/decline', hosting.handleDecline);
router.post('/:id/attendees/:userId/remove', hosting.handleRemove);
router.get('/:id/roster', hosting.handleGetRoster);
router.get('/:id/roster.csv', hosting.handleExportRoster);
router.post('/:id/announcements', hosting.handleAnnounce);
router.post('/:id/find-players', hosting.handleFindPlayers);
router.get('/:id/host-again', hosting.handleGetRepeatDraft);

router.get('/:id/invitees', invites.handleListInvitees);
router.post('/:id/invites', invites.handleCreate);
router.post('/:id/invites/decline', invites.handleDecline);

export default router;
