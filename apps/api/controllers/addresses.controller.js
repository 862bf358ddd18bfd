import { addressChangesSchema, addressSchema } from '@teeward/rules/shop/addressSchemas';
import { SINGLE_PAGE } from '../lib/paging.js';
import { parse, parseId } from '../lib/parse.js';
import createAddress from '../services/shop/addresses.create.service.js';
import deleteAddress from '../services/shop/addresses.delete.service.js';
import listAddresses from '../services/shop/addresses.list.service.js';
import updateAddress from '../services/shop/addresses.update.service.js';

export const handleList = async (req, res) => {
  const addresses = await listAddresses(req.ctx, req.viewer);
  res.json({ success: true, addresses, pagination: SINGLE_PAGE });
};

export const handleCreate = async (req, res) => {
  const address = await createAddress(req.ctx, req.viewer, parse(addressSchema, req.body));
  res.status(201).json({ success: true, address });
};

export const handleUpdate = async (req, res) => {
  const changes = parse(addressChangesSchema, req.body);
  const address = await updateAddress(req.ctx, req.viewer, parseId(req.params.id, 'address'), changes);
  res.json({ success: true, address });
};

export const handleDelete = async (req, res) => {
  await deleteAddress(req.ctx, req.viewer, parseId(req.params.id, 'address'));
  res.json({ success: true });
};
