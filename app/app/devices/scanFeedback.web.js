import { Asset } from 'expo-asset';
import accepted from '../../assets/sounds/accepted.wav';
import refused from '../../assets/sounds/refused.wav';

const VIBRATIONS_MS = { accepted: [30], refused: [120, 60, 120] };

// Fetched here, since a player's own request is neither compressed nor shared with the service worker's.
const load = (sound) => {
  const player = new Audio();
  const loading = fetch(Asset.fromModule(sound).uri).then((response) => response.blob());
  Promise.allSettled([loading.then((blob) => (player.src = URL.createObjectURL(blob)))]);
  return player;
};
const players = { accepted: load(accepted), refused: load(refused) };

/**
 * One high beep for 'accepted', two low ones for 'refused'. A browser refuses sound until the page has been
 * touched, and expo-audio leaves that rejection unhandled, so the page's own player is used.
 */
export const scanFeedback = (outcome) => {
  const play = () => {
    players[outcome].currentTime = 0;
    Promise.allSettled([players[outcome].play()]);
    navigator.vibrate?.(VIBRATIONS_MS[outcome]);
  };
  // After the frame that shows the scan.
  requestAnimationFrame(() => setTimeout(play));
};
