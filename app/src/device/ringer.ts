import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import ringtone from '../../assets/ringtone.wav';
import type { Ringer } from '../ports';

// Android alternates pause and vibration. On iOS each vibration lasts 400 ms and the values are intervals.
const VIBRATION_PATTERN_MS = Platform.OS === 'android' ? [0, 1000, 1000] : [0, 500, 1500];

export const ringer: Ringer = {
  startRinging() {
    let player: AudioPlayer | undefined;
    let isStopped = false;

    async function playRingtone(): Promise<void> {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (isStopped) return;
      player = createAudioPlayer(ringtone);
      player.loop = true;
      player.play();
    }

    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    // The system refuses the audio session during a real call; the vibration continues.
    playRingtone().catch(() => undefined);

    return () => {
      if (isStopped) return;
      isStopped = true;
      Vibration.cancel();
      player?.pause();
      player?.release();
    };
  },
};
