// A real server for one test file, and a way to call it as someone else would.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import Constants from 'expo-constants';

let child;

async function ask(...question) {
  child.send(question);
  return (await once(child, 'message'))[0].answer;
}

function clientWith(headers) {
  const client = axios.create({ baseURL: Constants.expoConfig.extra.apiUrl, headers });
  client.interceptors.response.use(({ data }) => data);
  return client;
}

export const backend = {
  codeFor: (email) => ask('codeFor', email),
  advanceClock: (duration) => ask('advanceClock', duration),
  withToken: (token) => clientWith({ Authorization: `Bearer ${token}` }),
  signIn: async (email) => backend.withToken(await ask('tokenFor', email)),
  checkIn: (fields) => clientWith({}).post('/public/checkin', fields),
};

beforeAll(async () => {
  axios.defaults.proxy = false;
  child = fork(require.resolve('./serve'), { execArgv: [] });
  const [{ url }] = await once(child, 'message');
  Constants.expoConfig.extra.apiUrl = url;
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});
