import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createApiClient } from './api';
import { signInUser } from './users';

const SESSIONS_PATH = path.resolve(__dirname, '../screenshots/output/sessions.json');
const STAFF_EMAIL = 'rosa@example.com';

/** Signs every seeded user in once. Workers share the sessions, because sign-in codes are rate limited. */
export async function saveSeededSessions() {
  const staff = await signInUser(STAFF_EMAIL);
  const { items: accounts } = await staff.api.get('/admin/users', { params: { limit: 100 } });
  const users = [staff];
  for (const { email, suspendedAt } of accounts) {
    if (email && email !== STAFF_EMAIL && !suspendedAt) users.push(await signInUser(email));
  }
  mkdirSync(path.dirname(SESSIONS_PATH), { recursive: true });
  writeFileSync(SESSIONS_PATH, JSON.stringify(users));
}

/** @returns {import('./users').TestUser} The seeded user whose address is `<localPart>@example.com`. */
export function getSeededUser(localPart) {
  const users = JSON.parse(readFileSync(SESSIONS_PATH, 'utf8'));
  const user = users.find(({ email }) => email === `${localPart}@example.com`);
  if (!user) throw new Error(`no seeded user has localPart=${localPart}`);
  return { ...user, api: createApiClient(user.token) };
}
