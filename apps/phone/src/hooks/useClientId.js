import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** Returns a UUID that is stable for the mount, which makes a create request idempotent. */
export default function useClientId() {
  return useState(() => uuid())[0];
}
