import { describe, expect, test } from 'vitest';

import { themes } from '@/core/theme/palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [one, other] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(one / other, other / one);
}

describe.each(Object.values(themes))('$scheme', ({ colors, tones }) => {
  const grounds = [colors.ground, colors.block, colors.surface];
  const on = (backgrounds, text) =>
    backgrounds.map((background) => [text, background]);

  test('all text keeps a contrast of 4.5', () => {
    const pairs = [
      ...on([...grounds, colors.raised], colors.text),
      ...on([...grounds, colors.raised], colors.muted),
      ...on([colors.primary, colors.danger], colors.onFill),
      ...on([colors.offline], colors.onOffline),
      ...Object.values(tones).flatMap(({ text, tint }) => [
        ...on([...grounds, tint], text),
        [colors.text, tint],
        [colors.muted, tint],
      ]),
    ];
    expect(
      pairs.filter(([text, background]) => contrast(text, background) < 4.5),
    ).toEqual([]);
  });
});
