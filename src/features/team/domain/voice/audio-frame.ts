import { mulaw } from 'alawmulaw';

export const VOICE_SAMPLE_RATE_HZ = 16_000;
export const FRAME_DURATION_MS = 100;
export const FRAME_SAMPLE_COUNT = (VOICE_SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1000;

const FRAME_TYPE = 1;
const TALK_ID_OFFSET = 1;
const SEQUENCE_OFFSET = 5;
const HEADER_BYTES = 7;

export interface AudioFrame {
  /** Identifies one press of the talk button. */
  readonly talkId: number;
  /** Counts the frames of a talk from 0. */
  readonly sequence: number;
  /** `FRAME_SAMPLE_COUNT` samples; the last frame of a talk may have fewer. */
  readonly samples: Int16Array;
}

/** A big-endian header, then one G.711 mu-law byte per sample. */
export function encodeAudioFrame(frame: AudioFrame): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + frame.samples.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, FRAME_TYPE);
  view.setUint32(TALK_ID_OFFSET, frame.talkId);
  view.setUint16(SEQUENCE_OFFSET, frame.sequence);
  bytes.set(mulaw.encode(frame.samples), HEADER_BYTES);
  return bytes;
}

/** Returns null unless `bytes` is an audio frame with at least one sample. */
export function decodeAudioFrame(bytes: Uint8Array): AudioFrame | null {
  if (bytes.length <= HEADER_BYTES || bytes[0] !== FRAME_TYPE) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return {
    talkId: view.getUint32(TALK_ID_OFFSET),
    sequence: view.getUint16(SEQUENCE_OFFSET),
    samples: mulaw.decode(bytes.subarray(HEADER_BYTES)),
  };
}
