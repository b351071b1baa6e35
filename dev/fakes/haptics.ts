import type { HapticEffect, Haptics } from "@/device/haptics";

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => playedEffects.push(effect) };
}
