import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 30_000, interval: 5 };

export function waitUntil(isDone) {
  return vi.waitUntil(isDone, WAIT_OPTIONS);
}

export function waitForEvent(socket, name) {
  return new Promise((resolve) => socket.once(name, resolve));
}

/** Opens a socket that closes when the test ends. */
export function openSocket(url, token) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 50,
  });
  onTestFinished(() => socket.close());
  return socket;
}

/** Subscribes on every connect, as the app does, and records each event as `[name, payload]`. */
export async function subscribe(url, { token }, topics) {
  const socket = openSocket(url, token);
  const events = [];
  const subscriber = {
    socket,
    events,
    subscriptionCount: 0,
    /** Removes and returns the oldest recorded event, waiting for one if necessary. */
    takeEvent: () => waitUntil(() => events.shift()),
  };
  socket.onAny((name, payload) => events.push([name, payload]));
  socket.on('connect', () => {
    socket.emit('subscribe', { topics }, (result) => {
      expect(result).toEqual({ ok: true });
      subscriber.subscriptionCount++;
    });
  });
  await waitUntil(() => subscriber.subscriptionCount > 0);
  return subscriber;
}

/** The event that announces `post` to a member other than its author. */
export function createAddedEvent(post, overrides = {}) {
  return ['post:added', { ...post, isMine: false, ...overrides }];
}

export async function expireSessions({ database }, { account }) {
  await database
    .updateTable('session')
    .set({ expires_at: '2000-01-01T00:00:00Z' })
    .where('account_id', '=', account.id)
    .execute();
}
