import { callNative } from '@/core/platform/expo/native-call';
import { createSerialQueue } from '@/core/platform/expo/serial-queue';
import {
  convertToInt16,
  type MicrophoneService,
  type VoicePlaybackService,
} from '@/core/platform/voice';

import { TEST_TONE_AMPLITUDE, TEST_TONE_FREQUENCY_HZ } from '../fakes/fake-voice';

const RENDER_QUANTA_PER_BUFFER = 8;
const CAPTURE_WORKLET = `registerProcessor('capture', class extends AudioWorkletProcessor {
  quanta = [];
  isOpen = true;
  constructor() {
    super();
    this.port.onmessage = () => (this.isOpen = false);
  }
  process([[samples]]) {
    if (samples) this.quanta.push([...samples]);
    if (this.quanta.length === ${RENDER_QUANTA_PER_BUFFER}) {
      this.port.postMessage(Float32Array.from(this.quanta.splice(0).flat()));
    }
    return this.isOpen;
  }
});`;

/** Connects the computer's microphone, or a tone in an automated browser. Returns its stop function. */
async function connectSource(context: AudioContext, capture: AudioNode): Promise<() => void> {
  if (navigator.webdriver) {
    const tone = new OscillatorNode(context, { frequency: TEST_TONE_FREQUENCY_HZ });
    tone.connect(new GainNode(context, { gain: TEST_TONE_AMPLITUDE / 0x8000 })).connect(capture);
    tone.start();
    return () => tone.stop();
  }
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  context.createMediaStreamSource(stream).connect(capture);
  return () => stream.getTracks().forEach((track) => track.stop());
}

async function createCaptureContext(): Promise<AudioContext> {
  const context = new AudioContext();
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(CAPTURE_WORKLET)}`
  );
  return context;
}

/** Captures through Web Audio at the browser's own sample rate. `fake` holds the permission. */
export function createBrowserMicrophone(fake: MicrophoneService): MicrophoneService {
  const enqueue = createSerialQueue();
  const cleanups: (() => void)[] = [];
  // Kept between presses, because a new context has to load the worklet again.
  let captureContext: Promise<AudioContext> | null = null;
  return {
    ...fake,
    start: (_preferredSampleRateHz, onAudio) =>
      enqueue(() =>
        callNative('unavailable', 'starting the microphone', async () => {
          captureContext ??= createCaptureContext();
          const context = await captureContext;
          const capture = new AudioWorkletNode(context, 'capture');
          capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
            onAudio({ samples: convertToInt16(data), sampleRateHz: context.sampleRate });
          capture.connect(context.destination);
          cleanups.push(() => {
            capture.port.onmessage = null;
            capture.port.postMessage('close');
            capture.disconnect();
          });
          cleanups.push(await connectSource(context, capture));
        })
      ),
    stop: () =>
      void enqueue(() =>
        callNative('unexpected', 'stopping the microphone', () =>
          cleanups.splice(0).forEach((cleanup) => cleanup())
        )
      ),
  };
}

/** Plays through Web Audio, and passes each segment to `fake` once it has been played in full. */
export function createBrowserVoicePlayback(fake: VoicePlaybackService): VoicePlaybackService {
  const sources = new Set<AudioBufferSourceNode>();
  let context: AudioContext | null = null;
  let queueEndS = 0;

  return {
    enqueue(audio) {
      // A page without a user gesture may not play, and queued audio would be old by the first one.
      if (!context || !navigator.userActivation.hasBeenActive) return;
      void context.resume();
      const buffer = context.createBuffer(1, audio.samples.length, audio.sampleRateHz);
      buffer.copyToChannel(
        Float32Array.from(audio.samples, (sample) => sample / 0x8000),
        0
      );
      const source = new AudioBufferSourceNode(context, { buffer });
      source.onended = () => sources.delete(source) && fake.enqueue(audio);
      source.connect(context.destination);
      const startS = Math.max(queueEndS, context.currentTime);
      source.start(startS);
      queueEndS = startS + buffer.duration;
      sources.add(source);
    },
    stop() {
      sources.forEach((source) => source.stop());
      sources.clear();
      queueEndS = 0;
    },
    startStandby() {
      context ??= new AudioContext();
    },
    stopStandby() {
      void context?.close();
      context = null;
    },
  };
}
