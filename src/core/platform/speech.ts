export interface SpeechService {
  /** Speaks English `text` after any utterance that is already queued. */
  speak(text: string): void;
  /** Ends the current utterance and empties the queue. */
  stop(): void;
}
