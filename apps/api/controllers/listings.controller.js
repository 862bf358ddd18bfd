import {
  listingChangesSchema, listingSchema, listingsQuery, ownListingsQuery,
} from '@teeward/rules/shop/listingSchemas';
import { parse, parseId } from '../lib/parse.js';
import createListing from '../services/shop/listings.create.service.js';
import getListing from '../services/shop/listings.get.service.js';
import listListings from '../services/shop/listings.list.service.js';
import listOwnListings from '../services/shop/listings.listOwn.service.js';
import updateListing from '../services/shop/listings.update.service.js';

const parseListingId = (req) => parseId(req.params.id, 'listing');

export const handleList = async (req, res) => {
  const page = await listListings(req.ctx, req.viewer, parse(listingsQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleListOwn = async (req, res) => {
  const page = await listOwnListings(req.ctx, req.viewer, parse(ownListingsQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleCreate = async (req, res) => {
  const listing = await createListing(req.ctx, req.viewer, parse(listingSchema, req.body));
  res.status(201).json({ success: true, listing });
};

export const handleGet = async (req, res) => {
  res.json({ success: true, listing: await getListing(req.ctx, req.viewer, parseListingId(req)) });
};

export const handleUpdate = async (req, res) => {
  const changes = parse(listingChangesSchema, req.body);
  const listing = await updateListing(req.ctx, req.viewer, parseListingId(req), changes);
  res.json({ success: true, listing });
};

export const handleRemove = async (req, res) => {
  const listing = await updateListing(req.ctx, req.viewer, parseListingId(req), { status: 'removed' });
  res.json({ success: true, listing });
};
