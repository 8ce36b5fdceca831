export { EventFormScreen as default } from '@/features/editor/events/EventFormScreen'
