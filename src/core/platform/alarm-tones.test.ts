import { createToneWav, encodeWav } from './alarm-tones';

test('one sample at 8 kHz gives the canonical 46-byte WAV file', () => {
  const hex = Buffer.from(encodeWav(Int16Array.of(-2), 8000)).toString('hex');

  expect(hex).toBe(
    '524946462600000057415645' +
      '666d74201000000001000100401f0000803e000002001000' +
      '6461746102000000feff'
  );
});

test('the warning tone reaches 90% of full scale', () => {
  const samples = new Int16Array(createToneWav('warning').buffer, 44);

  expect(Math.max(...samples) / 32_767).toBeGreaterThan(0.9);
});
