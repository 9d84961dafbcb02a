import axios from 'axios';
import type { SessionResponse } from '../../schemas/api/auth';
import { readLatestCode } from './mailInbox';

/** Signs in over HTTP with the code from the inbox, as a user does. */
export async function signInByEmail(
  { apiUrl, inboxUrl }: { apiUrl: string; inboxUrl: string },
  email: string,
): Promise<SessionResponse> {
  const http = axios.create({ baseURL: apiUrl, proxy: false });
  await http.post('/auth/email/start', { email });
  const code = await readLatestCode(inboxUrl, email);
  return (await http.post('/auth/email/verify', { email, code })).data;
}
