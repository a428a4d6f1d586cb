import { expect } from './fixtures';

export async function readServerPosition(member) {
  const { body } = await member.get('/place');
  return body && `${body.book}.${body.chapter}.${body.verse}`;
}

export function expectServerPosition(member, address) {
  return expect.poll(() => readServerPosition(member)).toBe(address);
}
