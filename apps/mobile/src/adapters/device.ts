import type { Position } from '@urjapath/domain/geo';
import type { TownList } from '@urjapath/domain/places';
import type { LocaleReader } from '@urjapath/strings';
import type { ComponentType } from 'react';

type NfcReading =
  | { status: 'read'; text: string }
  /** `off` is NFC switched off in the phone's settings, and `empty` a tag with no text or link. */
  | { status: 'off' | 'empty' | 'cancelled' | 'failed' };

export interface Nfc {
  isPresent(): Promise<boolean>;
  /** Waits for one tag. iOS shows `prompt` in a sheet of its own. */
  read(prompt: string): Promise<NfcReading>;
  cancel(): Promise<void>;
  openSettings(): Promise<void>;
}

export type PositionListener = (position: Position) => Promise<void>;

/** Reports the device's position, also while another app is in the foreground. It never rejects. */
export interface LocationTracker {
  /** Replaces any earlier listener. `intervalMs` is a hint. False if tracking could not start. */
  start(intervalMs: number, onPosition: PositionListener): Promise<boolean>;
  stop(): Promise<void>;
}

/** Dates are YYYY-MM-DD in India. */
export interface DatePickerProps {
  title: string;
  value: string;
  min: string;
  max: string;
  onPick(date: string): void;
  /** Called after a pick too. */
  onClose(): void;
}

/** A dialog that is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface Checkout {
  /**
   * Shows a provider's page or a `upi://` intent. False when the phone has nothing to open it with.
   * It may not resolve until the driver is back, and says nothing about whether they paid.
   */
  open(url: string): Promise<boolean>;
}

/** Offers a file to save or share. Names include their extension. A failure rejects. */
export interface Files {
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** A PNG. */
  shareImage(file: { name: string; base64: string }): Promise<void>;
  sharePdf(file: { name: string; html: string }): Promise<void>;
  /** Asks the user for a file. Null if they cancel. */
  pickFile(): Promise<{ size: number; text(): Promise<string> } | null>;
}

/** Data that ships with the app, outside its code. */
export interface Assets {
  readLocale: LocaleReader;
  readTownList(): Promise<TownList>;
}

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
}

export interface CrashReports {
  report(error: Error): void;
}
