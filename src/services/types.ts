import type { View } from 'react-native';

export type KeyValuePair = readonly [key: string, value: string];

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: readonly KeyValuePair[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Permanent photos. A `photoPath` is `photos/<fileName>`, relative to the documents directory. */
export interface PhotoFiles {
  getUri(photoPath: string): string;
  listPaths(): Promise<string[]>;
  /** Copies the file at `sourceUri` to `photoPath` and leaves the source in place. */
  copyFrom(sourceUri: string, photoPath: string): Promise<void>;
  /** Resolves without an error when `photoPath` does not exist. */
  remove(photoPath: string): Promise<void>;
}

export type TextReadResult =
  { status: 'read'; text: string } | { status: 'tooLarge' } | { status: 'notUtf8' };

/** Files that the app can lose at any time: picked, incoming, intermediate and exported files. */
export interface TemporaryFiles {
  /**
   * Reads a picked or incoming document, then deletes every copy of it inside the app's container.
   * A document larger than `maxByteCount` is not decoded.
   */
  consumeDocument(uri: string, maxByteCount: number): Promise<TextReadResult>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Writes `content` to the cache under exactly `fileName` and returns its URI. */
  write(fileName: string, content: string | Uint8Array<ArrayBuffer>): Promise<string>;
  /** Deletes a cached file. Never rejects: the next launch removes what remains. */
  remove(uri: string): Promise<void>;
  /** Deletes exported, captured and intermediate files. Keeps a pending camera result. */
  removeStaleFiles(): Promise<void>;
  /** Deletes every cached file that can hold user data, image caches included. */
  clear(): Promise<void>;
}

export interface JpegOptions {
  /** Upper bound of the longer side. A smaller image is never enlarged. */
  maxSizePx: number;
  /** Crops the center square before resizing. */
  isSquare: boolean;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Re-encodes `uri` without metadata and returns the URI of a new cached file, or null when the
   * source is missing or is not a decodable image. Rejects when the result cannot be written.
   */
  convertToJpeg(uri: string, options: JpegOptions): Promise<string | null>;
}

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  choosePhoto(options: { isSquare: boolean }): Promise<PhotoPickResult>;
  /** The URI of a photo that was picked while Android had destroyed the activity. */
  getPendingPhotoUri(): Promise<string | null>;
}

export interface DocumentSource {
  /** Resolves to null when the picker is cancelled. */
  pickDocument(): Promise<string | null>;
  /** Reports each file that another app opens with this one once, the launch file included. */
  subscribeToIncoming(listener: (uri: string) => void): () => void;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. The platforms do not report whether anything was sent. */
  shareFile(uri: string, fileKind: 'image' | 'catalog'): Promise<void>;
}

export interface PhotoLibrary {
  /** Resolves to false when the permission to add photos is denied. */
  requestPermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}

export interface ViewCapture {
  /** Returns the URI of a cached JPEG of `view`, at one image pixel per device pixel. */
  captureView(view: View): Promise<string>;
}

export interface Product {
  productId: string;
  priceString: string;
}

export interface PaymentConfirmation {
  productId: string;
  paymentRef: string;
}

export type PurchaseFailureReason = 'cancelled' | 'refused' | 'pending' | 'offline' | 'notOwned';

export type PurchaseResult =
  | { unlocked: true; paymentRef: string }
  | { unlocked: false; paymentRef: null; reason: PurchaseFailureReason };

export interface PurchaseService {
  /**
   * Registers the idempotent handler that persists an unlock. Every confirmed payment reaches it,
   * with or without a call in progress. The service finishes the transaction and reports
   * `unlocked: true` only after the handler resolves; if the handler rejects, so does the call.
   */
  setConfirmationHandler(handler: (confirmation: PaymentConfirmation) => Promise<void>): void;
  /** Rejects when the store is unreachable or does not list the product. */
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Completes an interrupted payment without prompting the owner. */
  pendingCheck(): Promise<PurchaseResult>;
}

export interface NetworkStatus {
  isOffline(): Promise<boolean>;
}

/** Fire and forget: a device without a haptic engine does nothing. */
export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

export interface SystemServices {
  appVersion: string;
  createUuid(): string;
  openSettings(): Promise<void>;
  hideSplashScreen(): void;
}

export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  photoFiles: PhotoFiles;
  temporaryFiles: TemporaryFiles;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  documents: DocumentSource;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
  viewCapture: ViewCapture;
  purchases: PurchaseService;
  network: NetworkStatus;
  haptics: Haptics;
  system: SystemServices;
}
