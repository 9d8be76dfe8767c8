import { useState } from 'react';

type StatusListener = (event: { status: string }) => void;

/** Replaces expo-video. A test reaches the player through the `player` prop of `VideoView`. */
export const fakeExpoVideo = {
  VideoView: 'VideoView',
  useVideoPlayer: (_source, setUpPlayer) =>
    useState(() => {
      const player = createFakeVideoPlayer();
      setUpPlayer(player);
      return player;
    })[0],
};

function createFakeVideoPlayer() {
  const listeners = new Set<StatusListener>();
  return {
    status: 'loading',
    // The default of expo-video's VideoPlayer.swift.
    audioMixingMode: 'doNotMix',
    play: jest.fn(),
    addListener(_eventName: 'statusChange', listener: StatusListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status: string) => listeners.forEach((listener) => listener({ status })),
  };
}
