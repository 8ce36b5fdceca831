// Every capability that differs between a phone, the browser preview and a test.
import type { ComponentType } from 'react'
import type { StoreApi } from 'zustand'

import type { IsoDate, IsoTime } from '@/domain/dates'

export interface Services {
  apiUrl: string
  accessibility: AccessibilityService
  appearance: AppearanceService
  calendar: CalendarService
  crashReporter: CrashReporter
  dialogs: DialogService
  filePicker: FilePickerService
  links: LinkService
  network: NetworkService
  notifications: NotificationService
  push: PushService
  shareSheet: ShareSheetService
  tokenStore: TokenStore
  DateTimePicker: ComponentType<DateTimePickerProps>
  PinMap: ComponentType<Coordinates>
}

export type Unsubscribe = () => void

export interface AccessibilityState {
  isScreenReaderEnabled: boolean
  isReduceMotionEnabled: boolean
  /** Selects layouts only; the platform scales the text itself. */
  fontScale: number
}

export interface AccessibilityService {
  store: StoreApi<AccessibilityState>
  announceMessage(message: string): void
}

export type AppearancePreference = 'automatic' | 'light' | 'dark'

export interface AppearanceService {
  /** Applies `preference` to system UI: alerts, pickers and the keyboard. */
  applyPreference(preference: AppearancePreference): void
}

export interface CalendarEntry {
  title: string
  location: string
  notes: string
  /** `lastDate` is inclusive and `endsAt` is exclusive. */
  period:
    | { allDay: true; firstDate: IsoDate; lastDate: IsoDate }
    | { allDay: false; startsAt: Date; endsAt: Date }
}

export interface CalendarService {
  /** Requests permission if necessary. Rejects if the entry cannot be written. */
  addEntry(entry: CalendarEntry): Promise<'added' | 'denied'>
}

export interface CrashReporter {
  setCollectionEnabled(isEnabled: boolean): void
  recordError(error: unknown): void
}

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive?: boolean
}

export interface DialogService {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>
}

export interface PickedFile {
  name: string
  byteCount: number | undefined
  appendTo(formData: FormData, fieldName: string): void
}

/** Each method resolves to null if the user cancels. */
export interface FilePickerService {
  pickImage(): Promise<PickedFile | null>
  pickDocument(): Promise<PickedFile | null>
}

export interface Coordinates {
  lat: number
  lng: number
}

export interface Destination {
  /** Used when `coordinates` is null. */
  searchQuery: string
  coordinates: Coordinates | null
}

/** Each method rejects if no app can handle the request. */
export interface LinkService {
  openInAppBrowser(url: string): Promise<void>
  /** For `tel:` and `mailto:` URLs. */
  openExternalApp(url: string): Promise<void>
  openDirections(destination: Destination): Promise<void>
  openCalendarSubscription(feedUrl: string): Promise<void>
  openSettings(): Promise<void>
}

export interface NetworkService {
  /** Calls `listener` with the current status, then on each change. */
  onStatusChange(listener: (isOnline: boolean) => void): Unsubscribe
}

export interface LocalNotification {
  id: string
  title: string
  body: string
  triggersAt: Date
  /** The route that a tap opens. */
  path: string
}

export interface NotificationService {
  requestPermission(): Promise<boolean>
  /** Replaces all scheduled notifications. Never requests permission. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>
  /** Also reports the tap that launched the app. */
  onOpen(listener: (path: string) => void): Unsubscribe
}

export interface PushMessage {
  type: 'contentChanged'
}

export interface PushService {
  register(): Promise<void>
  onMessage(listener: (message: PushMessage) => void): Unsubscribe
}

export interface ShareSheetService {
  shareText(content: { title: string; message: string }): Promise<void>
}

export interface TokenStore {
  getToken(): Promise<string | null>
  setToken(token: string): Promise<void>
  clearToken(): Promise<void>
}

/** A modal picker that is open while mounted. All values are in island time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time'
  title: string
  value: IsoDate | IsoTime
  onConfirm: (value: IsoDate | IsoTime) => void
  onDismiss: () => void
}
