import { describe, expect, it } from 'vitest';
import { isKnownRef } from '@/lib/bible/canon';

describe('isKnownRef', () => {
  it.each(['1.1.1', '66.22.21', '19.119.176', '19.3.0', '25.0.1', '67.1.1', '75.3.24'])(
    'accepts %s',
    (ref) => {
      expect(isKnownRef(ref)).toBe(true);
    }
  );

  it.each(['1.1.32', '1.51.1', '1.0.1', '43.3.0', '19.151.1', '75.3.23', '74.1.1', 'x'])(
    'rejects %s',
    (ref) => {
      expect(isKnownRef(ref)).toBe(false);
    }
  );
});
