import { describe, expect, it } from 'vitest';

import { extractCode } from './extractCode';

describe('extractCode', () => {
  it.each([
    ['01', '01'],
    ['012 345', '012345'],
    ['012-345\n', '012345'],
    ['012345 là mã đăng nhập Phin của bạn', '012345'],
    ['10:42 Your code is 012345. It expires in 10 minutes.', '012345'],
    ['98012345', '012345'],
    ['abc', ''],
  ])('reads %j as %j', (text, expectedCode) => {
    expect(extractCode(text)).toBe(expectedCode);
  });
});
