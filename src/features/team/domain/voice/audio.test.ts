import { createTestTone, measureAudio } from '@dev/fakes/fake-voice';

import { type AudioFrame, decodeAudioFrame, encodeAudioFrame } from './audio-frame';
import { createAudioFramer } from './audio-framer';
import { createJitterBuffer } from './jitter-buffer';

/** Returns the sequence numbers that remain queued after frames arrive as `[sequence, timeMs]`. */
function playArrivals(arrivals: readonly (readonly [number, number])[]): number[] {
  let queued: number[] = [];
  const buffer = createJitterBuffer({
    enqueue: ({ samples }) => queued.push(...samples),
    stop: () => (queued = []),
  });
  for (const [sequence, timeMs] of arrivals) {
    buffer.push({ talkId: 1, sequence, samples: Int16Array.of(sequence) }, timeMs);
  }
  buffer.flush();
  return queued;
}

test('a frame has a big-endian header and G.711 mu-law samples', () => {
  const samples = Int16Array.of(0, 32_767, -32_767);

  const bytes = encodeAudioFrame({ talkId: 0xf1020304, sequence: 0x0506, samples });

  expect([...bytes]).toEqual([1, 0xf1, 2, 3, 4, 5, 6, 0xff, 0x80, 0x00]);
});

test('decoding restores each sample to within 2% of the peak', () => {
  const { samples } = createTestTone(100);

  const decoded = decodeAudioFrame(encodeAudioFrame({ talkId: 1, sequence: 0, samples }));

  const errors = [...samples].map((sample, index) => sample - (decoded?.samples[index] ?? NaN));
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(320);
});

test.each([8_000, 16_000, 44_100, 48_000])(
  'a second at %d Hz becomes ten frames of the same pitch',
  (sampleRateHz) => {
    const frames: AudioFrame[] = [];
    const framer = createAudioFramer(1, (frame) => frames.push(frame));
    const { samples } = createTestTone(1_000, sampleRateHz);

    for (let offset = 0; offset < samples.length; offset += 1024) {
      framer.push({ samples: samples.subarray(offset, offset + 1024), sampleRateHz });
    }

    const output = Int16Array.from(frames.flatMap((frame) => [...frame.samples]));
    expect(frames.map(({ sequence }) => sequence)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
    expect(measureAudio({ samples: output, sampleRateHz: 16_000 }).frequencyHz).toBeCloseTo(
      440,
      -1
    );
  }
);

test('the jitter buffer drops repeated and reordered frames', () => {
  const sequences = [0, 1, 1, 3, 2, 4];

  expect(playArrivals(sequences.map((sequence) => [sequence, 500]))).toEqual([0, 1, 3, 4]);
});

test('after a stall, the jitter buffer drops the frames that are over 2 s late', () => {
  const onTime = [0, 1, 2].map((sequence) => [sequence, sequence * 100] as const);
  const delayed = [3, 29, 30, 31].map((sequence) => [sequence, 5_000] as const);

  expect(playArrivals([...onTime, ...delayed])).toEqual([0, 1, 2, 30, 31]);
});

test('of a talk that arrives in one burst, nothing older than 2 s stays queued', () => {
  const burst = Array.from({ length: 81 }, (_, sequence) => [sequence, 8_000] as const);

  expect(Math.min(...playArrivals(burst))).toBeGreaterThanOrEqual(60);
});
