import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KILOMETERS_PER_UNIT = { km: 1, nm: 1.852, mi: 1.609344 };

export const APPEARANCES = ['system', 'light', 'dark'];
export const DISTANCE_UNITS = Object.keys(KILOMETERS_PER_UNIT);

/** Preferences belong to the device, so they outlast a sign-out. */
export const usePreferencesStore = create(
  persist(() => ({ appearance: 'system', distanceUnit: 'km' }), {
    name: 'device.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearance(appearance) {
  usePreferencesStore.setState({ appearance });
}

export function setDistanceUnit(distanceUnit) {
  usePreferencesStore.setState({ distanceUnit });
}

/** @returns {(kilometers: number) => string} A formatter for the user's distance unit, such as "25 km". */
export function useFormatDistance() {
  const { t } = useTranslation();
  const unit = usePreferencesStore((state) => state.distanceUnit);
  return (kilometers) =>
    t(`app.distance.${unit}`, { value: Math.round(kilometers / KILOMETERS_PER_UNIT[unit]) });
}
