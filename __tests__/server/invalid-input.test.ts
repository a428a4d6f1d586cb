import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createPost, JOHN_3_16 } from '@/__tests__/support/community';
import {
  generateUnstorableText,
  generateWellTyped,
  generateWrongType,
  listInvalidArbitraries,
  unknownRef,
} from '@/__tests__/support/invalid-values';
import { encodeInput, listOperations, replaceField } from '@/__tests__/support/openapi-operations';
import { createPush } from '@/__tests__/support/position-push';
import { getOutcome } from '@/__tests__/support/responses';
import { startTestServer } from '@/__tests__/support/test-server';
import { openSocket, waitForEvent } from '@/__tests__/support/test-socket';

const SAMPLE_COUNT = 20;
const UNPARSABLE_BODIES = [
  ['{"email":', 'invalid_request'],
  ['{"__proto__":{"role":"moderator"}}', 'invalid_request'],
  [Buffer.from([0xff, 0xfe, 0x00]), 'invalid_request'],
  ['['.repeat(30_000), 'invalid_request'],
  [JSON.stringify({ body: 'a'.repeat(40_000) }), 'body_too_large'],
];

const { url, server, signInMember, stop } = await startTestServer();
afterAll(stop);
const reportedVoice = await createPost(await signInMember(), 'voice');

const VALID_VALUES_BY_NAME = {
  ...createPush(),
  email: 'ana@example.org',
  code: '123456',
  ref: JOHN_3_16,
  refs: JOHN_3_16,
  cursor: '',
  targetId: reportedVoice.id,
};
const VALID_VALUES_BY_TYPE = { object: {}, boolean: true, string: 'text' };

function createValidValue({ name, options, types }) {
  if (name === 'id') return randomUUID();
  return VALID_VALUES_BY_NAME[name] ?? options?.[0] ?? VALID_VALUES_BY_TYPE[types[0]];
}

function sampleValues(arbitraries) {
  return new Set(arbitraries.flatMap((arbitrary) => fc.sample(arbitrary, SAMPLE_COUNT)));
}

let moderator;
beforeEach(async () => {
  moderator = await signInMember({ role: 'moderator' });
});

const operations = listOperations(server.swagger()).filter(
  ({ method, fields }) => method !== 'GET' || fields.length > 0
);

describe.each(operations)('$method $path', (operation) => {
  const { method, fields } = operation;

  function createValidInput() {
    return fields.reduce(
      (input, field) => replaceField(input, field.keys, createValidValue(field)),
      {}
    );
  }

  function sendWithValue(field, value) {
    const input = replaceField(createValidInput(), field.keys, value);
    return moderator.sendRequest(...encodeInput(operation, input));
  }

  describe.each(fields)('$keys', (field) => {
    test('an invalid value gets a 400 that names the field', async () => {
      const validValue = createValidValue(field);
      if (!field.types.includes('object')) {
        expect(getOutcome(await sendWithValue(field, validValue))).not.toBe('invalid_request');
      }
      for (const value of sampleValues(listInvalidArbitraries(field, validValue))) {
        expect(await sendWithValue(field, value), JSON.stringify(value)).toMatchObject({
          status: 400,
          body: {
            code: 'invalid_request',
            message: expect.stringMatching(new RegExp(`\\b${field.name}\\b`)),
          },
        });
      }
    });

    test('no value of the right type causes a server error', async () => {
      for (const value of sampleValues([generateWellTyped(field)])) {
        const { status } = await sendWithValue(field, value);
        expect(status, JSON.stringify(value)).toBeLessThan(500);
      }
    });
  });

  if (method === 'GET') return;
  test('a malformed or oversize body is rejected', async () => {
    const [, path] = encodeInput(operation, createValidInput());
    const headers = {
      authorization: `Bearer ${moderator.token}`,
      'content-type': 'application/json',
    };
    for (const [body, code] of UNPARSABLE_BODIES) {
      const response = await fetch(url + path, { method, headers, body });
      expect(await response.json()).toEqual({ code, message: expect.stringMatching(/body/i) });
    }
  });
});

describe('sockets', () => {
  test('a handshake with an invalid token is refused as unauthenticated', async () => {
    const arbitraries = [fc.jsonValue(), generateUnstorableText(moderator.token)];
    for (const token of sampleValues(arbitraries)) {
      const error = await waitForEvent(openSocket(url, token), 'connect_error');
      expect(error.message, JSON.stringify(token)).toBe('unauthenticated');
    }
  });

  test('an invalid subscription gets an error that names the field', async () => {
    const socket = openSocket(url, moderator.token);
    const invalidTopic = fc.oneof(unknownRef, generateUnstorableText('prayers'), fc.jsonValue());
    const requests = sampleValues([
      fc.jsonValue(),
      fc.uint8Array(),
      fc.record({ topics: generateWrongType(['array']) }),
      fc.record({ topics: fc.array(invalidTopic, { minLength: 1 }) }),
      fc.constant({ topics: Array(200).fill(JOHN_3_16) }),
    ]);
    for (const request of requests) {
      expect(await socket.emitWithAck('subscribe', request), JSON.stringify(request)).toEqual({
        ok: false,
        code: 'invalid_request',
        message: expect.stringContaining('topics'),
      });
    }
  });

  test('unknown events and unexpected arguments leave the socket usable', async () => {
    const socket = openSocket(url, moderator.token);
    const eventName = fc.oneof(fc.constantFrom('subscribe', 'error', 'posts:changed'), fc.string());
    for (const [name, args] of fc.sample(
      fc.tuple(eventName, fc.array(fc.jsonValue(), { maxLength: 3 })),
      100
    )) {
      socket.emit(name, ...args);
    }
    expect(await socket.emitWithAck('subscribe', { topics: [] })).toEqual({ ok: true });
  });

  test.each([
    ['a malformed packet', '2["subscribe"'],
    ['an oversize packet', `2["subscribe","${'a'.repeat(10_000)}"]`],
  ])('%s closes only its own socket', async (_name, packet) => {
    const [sender, otherSocket] = [
      openSocket(url, moderator.token),
      openSocket(url, moderator.token),
    ];
    await sender.emitWithAck('subscribe', { topics: [] });
    sender.io.engine.send(packet);
    await waitForEvent(sender, 'disconnect');
    expect(await otherSocket.emitWithAck('subscribe', { topics: [] })).toEqual({ ok: true });
  });
});
