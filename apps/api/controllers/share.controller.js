import { readFileSync } from 'node:fs';
import ejs from 'ejs';
import { parseId } from '../lib/parse.js';
import findSharedEvent from '../services/events/events.findShared.service.js';

const renderPage = ejs.compile(readFileSync(new URL('../views/share.ejs', import.meta.url), 'utf8'));

const HIDDEN_EVENT_PAGE = {
  label: 'Teeward',
  title: 'See this event in the app',
  summary: "It isn't public, or is no longer listed. If you were invited, you'll find it in Teeward.",
};

const GOLFER_PAGE = {
  label: 'Teeward',
  title: 'Connect on Teeward',
  summary: 'A golfer shared their profile with you. Open it to connect and plan a round.',
};

export const handleGetEventPage = async (req, res) => {
  const eventId = parseId(req.params.id, 'event');
  const page = await findSharedEvent(req.ctx, eventId);
  res.status(page ? 200 : 404)
    .send(renderPage({ page: page ?? HIDDEN_EVENT_PAGE, appUrl: `teeward://events/${eventId}` }));
};

export const handleGetGolferPage = (req, res) => {
  res.send(renderPage({ page: GOLFER_PAGE, appUrl: `teeward://golfers/${parseId(req.params.id, 'golfer')}` }));
};
