// Calls the server.
import axios from 'axios';
import { BACKEND_URL } from '../config/backend';
import { DELAYS } from '../constants/delays';
import { hearServerTime } from './clock';

export class ApiError extends Error {
  constructor(code, fields) {
    super(code);
    this.code = code;
    this.fields = fields;
    // The other two mend themselves: by reconnecting, or by signing in again.
    this.isRefusal = code !== 'unreachable' && code !== 'unauthorized';
  }
}

// A proxy whose server is restarting, and a Wi-Fi that wants its own sign-in first.
const NO_WAY_THROUGH = [502, 504, 511];

const client = axios.create({ baseURL: BACKEND_URL, timeout: DELAYS.request, validateStatus: null });

// Throws an ApiError whose code is the server's, or `unreachable`.
export async function callApi(method, url, { body, token, timeout } = {}) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await client.request({ method, url, data: body, headers, timeout }).catch(() => null);
  const serverTime = Number(response?.headers['x-server-time']);
  if (serverTime) hearServerTime(serverTime);
  else if (NO_WAY_THROUGH.includes(response?.status)) throw new ApiError('unreachable');
  if (response?.status >= 400) throw new ApiError(response.data?.error ?? 'failed', response.data?.fields);
  // A Wi-Fi's sign-in portal answers 200 too, and must not pass for a saved edit.
  if (!serverTime) throw new ApiError('unreachable');
  return response.status === 204 ? undefined : response.data;
}
