import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import accepted from '../../assets/sounds/accepted.wav';
import refused from '../../assets/sounds/refused.wav';

const VIBRATIONS = {
  accepted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// iOS would otherwise close its audio session after each beep, and open it again for the next.
const OPTIONS = { keepAudioSessionActive: true };

let players;

const play = async (outcome) => {
  if (!players) {
    players = {
      accepted: createAudioPlayer(accepted, OPTIONS),
      refused: createAudioPlayer(refused, OPTIONS),
    };
    // The shop's music goes on under the beep.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  }
  await players[outcome].seekTo(0);
  players[outcome].play();
};

/** One high beep for 'accepted', two low ones for 'refused'. A device that stays mute must not fail the scan. */
export const scanFeedback = (outcome) => {
  Promise.allSettled([play(outcome), VIBRATIONS[outcome]()]);
};
