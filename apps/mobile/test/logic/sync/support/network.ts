import { API_VERSION, API_VERSION_HEADER } from '@fault-tracker/contract';
import axios, { AxiosError } from 'axios';

const send = axios.getAdapter('http');

const failure = (code, config) => new AxiosError(code, code, config);

/** JSON is from our server, of this version unless told; text is a proxy's. */
const reply = (config, status, data, version = API_VERSION) => ({
  config,
  status,
  data,
  headers: typeof data === 'object' ? { [API_VERSION_HEADER]: version } : {},
});

/** Ends only as the call's own time-out or abort would end it. */
const hang = (config) =>
  new Promise((_, reject) => {
    const timer = setTimeout(
      () => reject(failure('ETIMEDOUT', config)),
      config.timeout,
    );
    config.signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(failure('ERR_CANCELED', config));
    });
  });

/** What can happen to one call. Each gets the call and the way to the server. */
export const fates = {
  pass: (_config, forward) => forward(),
  drop: async (config) => {
    throw failure('ERR_NETWORK', config);
  },
  loseReply: async (config, forward) => {
    await forward();
    throw failure('ERR_NETWORK', config);
  },
  hang,
  portal: async (config) => reply(config, 200, '<html>Accept the terms</html>'),
  expireToken: (config, forward) => {
    if (config.headers.Authorization) config.headers.Authorization += 'x';
    return forward();
  },
  answer: (status, data, version?) => async (config) =>
    reply(config, status, data, version),
  problem: (status, code) =>
    fates.answer(status, { status, code, title: code, detail: code }),
};

/** A fate that lets the server commit, and keeps its reply until `release`. */
export function heldReply() {
  let release, arrive;
  const released = new Promise((resolve) => (release = resolve));
  const committed = new Promise((resolve) => (arrive = resolve));
  async function fate(_config, forward) {
    const response = await forward();
    arrive();
    await released;
    return response;
  }
  return { fate, committed, release };
}

/** The way from one phone to the real server, with faults on request. */
export function createNetwork() {
  let rules = [];

  const network = {
    /** Such as "POST /logbook", for each call that the server accepted. */
    accepted: [],
    /** The fate of every call that no rule names. */
    otherwise: fates.pass,

    /** Gives the next calls that match a fate; returns how to end that. */
    on(pattern, fate, times = Infinity) {
      const rule = { pattern, fate, times };
      rules.push(rule);
      return () => (rules = rules.filter((other) => other !== rule));
    },

    count: (pattern) =>
      network.accepted.filter((call) => pattern.test(call)).length,

    adapter(config) {
      const call = `${config.method.toUpperCase()} ${config.url.split('/api')[1]}`;
      const rule = rules.find((one) => one.times > 0 && one.pattern.test(call));
      if (rule) rule.times -= 1;
      // The real server gets time enough, however short a test's time-out is.
      const forward = async () => {
        const response = await send({ ...config, timeout: 0, proxy: false });
        if (response.status === 200) network.accepted.push(call);
        return response;
      };
      return (rule?.fate ?? network.otherwise)(config, forward);
    },
  };
  return network;
}
