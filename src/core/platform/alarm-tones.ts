import type { AlarmTone } from './alarm-sound';

const SAMPLE_RATE_HZ = 22_050;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 30_000;
/** Each note fades in and out over this time, so that it does not click. */
const FADE_S = 0.008;

/** Frequencies near 1 to 2.5 kHz carry over the low roar of a burner; 0 is a pause. */
const TONE_PATTERNS: Record<AlarmTone, { noteDurationS: number; frequenciesHz: number[] }> = {
  notice: { noteDurationS: 0.14, frequenciesHz: [880, 1320] },
  caution: { noteDurationS: 0.18, frequenciesHz: [1320, 0, 1320, 0, 1320] },
  warning: { noteDurationS: 0.14, frequenciesHz: [2400, 1600, 2400, 1600, 2400, 1600, 2400, 1600] },
};

function synthesizeNote(frequencyHz: number, durationS: number): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeS / FADE_S, (durationS - timeS) / FADE_S);
    return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });
}

/** Encodes mono 16-bit PCM `samples` as a WAV file. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * 2, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, samples.byteLength, true);
  samples.forEach((sample, index) => view.setInt16(WAV_HEADER_BYTES + 2 * index, sample, true));
  return bytes;
}

export function createToneWav(tone: AlarmTone): Uint8Array<ArrayBuffer> {
  const { noteDurationS, frequenciesHz } = TONE_PATTERNS[tone];
  const samples = frequenciesHz.flatMap((frequency) => synthesizeNote(frequency, noteDurationS));
  return encodeWav(Int16Array.from(samples), SAMPLE_RATE_HZ);
}
