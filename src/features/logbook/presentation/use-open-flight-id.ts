import { useRecording } from '@/features/recording/presentation/recording-context';

/** The id of the saved flight that a new liftoff would continue, which must keep its track. */
export function useOpenFlightId(): string | null {
  return useRecording(({ state }) => ('flightId' in state ? state.flightId : null));
}
