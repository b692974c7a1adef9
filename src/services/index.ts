import type { Direction, ThemeChoice } from '@muhasabah/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { AppStateStatus } from 'react-native';
import type { Billing } from './billing';
import type { Files } from './files';
import type { IdentityProviders, ProviderButtonProps } from './identity';
import type { Lock } from './lock';
import type { Reminders } from './reminders';
import type { Secrets } from './secrets';
import type { Sharing } from './sharing';

type Watch<Value> = (listener: (value: Value) => void) => () => void;

export interface DeviceLocale {
  /** The user's languages, most preferred first. */
  languageCodes: string[];
  countryCode: string;
  uses24HourClock: boolean;
}

export interface TimePickerProps {
  /** `HH:mm` */
  time: string;
  onPick: (time: string) => void;
  onClose: () => void;
}

/** Everything that the app needs from its host. An entry point builds it and hands it to `App`. */
export interface Services {
  apiUrl: string;
  storage: AsyncStorage;
  secrets: Secrets;
  now(): Date;
  locale(): DeviceLocale;
  watchConnection: Watch<boolean>;
  watchAppState: Watch<AppStateStatus>;
  haptics: { saved(): void; streakGained(): void };
  copyText(text: string): void;
  /** Tells the host the user's choices, so that its own dialogs and bars follow them. */
  applyAppearance(appearance: {
    theme: ThemeChoice;
    direction: Direction;
  }): void;
  hideSplash(): void;
  reminders: Reminders;
  identityProviders: IdentityProviders;
  files: Files;
  sharing: Sharing;
  lock: Lock;
  /** Absent where plans are not on sale. */
  billing?: Billing;
  ProviderButton: ComponentType<ProviderButtonProps>;
  /** Opens when it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
}
